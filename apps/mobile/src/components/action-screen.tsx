import type { ComponentProps, ReactNode } from 'react';
import { useHasLargeText } from '../theme/theme.ts';
import { Screen } from './screen.tsx';

interface ActionScreenProps extends ComponentProps<typeof Screen> {
  aboveFooter?: ReactNode;
  belowFooter?: ReactNode;
}

/**
 * A screen with more controls around its main action. With large text they would cover the
 * content, so they move to its end and only `footer` stays fixed.
 */
export function ActionScreen(props: ActionScreenProps): ReactNode {
  const { aboveFooter, footer, belowFooter, children, ...screenProps } = props;
  const hasLargeText = useHasLargeText();
  const fullFooter = footer && (
    <>
      {aboveFooter}
      {footer}
      {belowFooter}
    </>
  );

  return (
    <Screen {...screenProps} footer={hasLargeText ? footer : fullFooter}>
      {children}
      {hasLargeText && aboveFooter}
      {hasLargeText && belowFooter}
    </Screen>
  );
}
