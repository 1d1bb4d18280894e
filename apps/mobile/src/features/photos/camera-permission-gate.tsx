import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/button.tsx';
import { LoadingView, StateView } from '../../components/state-view.tsx';

/** Asks for the camera on first use, and explains the choices if it is denied. */
export function CameraPermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('photos');
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });

  // The user may come back from the system settings with the permission granted.
  useEffect(() => focusManager.subscribe(() => void getPermission()), [getPermission]);

  if (!permission) return <LoadingView />;
  if (permission.granted) return children;
  return (
    <StateView icon={CameraOff} title={t('permission.title')} message={t('permission.message')}>
      {permission.canAskAgain ? (
        <Button
          variant="secondary"
          label={t('permission.allow')}
          onPress={() => void requestPermission()}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('permission.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </StateView>
  );
}
