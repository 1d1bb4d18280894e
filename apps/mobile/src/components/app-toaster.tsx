import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useColors } from '../theme/theme.ts';

/** Android's top app bar; the navigation bar of iOS is lower. */
const MAX_HEADER_HEIGHT = 64;

/** Shows toasts below the header, so that they cover neither the back button nor the footer. */
export function AppToaster(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      offset={insets.top + MAX_HEADER_HEIGHT}
      toastOptions={{
        style: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
      }}
    />
  );
}
