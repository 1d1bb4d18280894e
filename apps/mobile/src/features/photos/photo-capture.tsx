import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/button.tsx';
import { Row } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useServices } from '../../services/services.ts';
import { RADIUS, useColors } from '../../theme/theme.ts';
import { CameraPermissionGate } from './camera-permission-gate.tsx';
import { PhotoFrame } from './photo-frame.tsx';

function CameraFailureView({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  return (
    <StateView icon={CameraOff} title={t('cameraFailed.title')} message={t('cameraFailed.message')}>
      <Button variant="secondary" label={t('common:retry')} onPress={onRetry} />
    </StateView>
  );
}

interface PhotoCaptureProps {
  maxSidePx: number;
  onPhoto: (photoBase64: string) => void;
  /** Controls shown between the viewfinder and the shutter. */
  children: ReactNode;
}

/** A whole screen that takes or picks one photo and hands it over as a compressed JPEG. */
export function PhotoCapture({ maxSidePx, onPhoto, children }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation('photos');
  const colors = useColors();
  const { pickPhoto, readPhoto } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraReady = cameraStatus === 'ready';

  // Another screen unmounts the camera, and the next one has to start anew.
  useEffect(() => navigation.addListener('blur', () => setCameraStatus('starting')), [navigation]);

  const photoMutation = useMutation({
    mutationFn: async (source: 'camera' | 'gallery') => {
      const uri =
        source === 'gallery'
          ? await pickPhoto()
          : (await cameraRef.current?.takePictureAsync({ shutterSound: false }))?.uri;
      return uri ? readPhoto(uri, maxSidePx) : null;
    },
  });

  function markCameraReady(): void {
    // `onCameraReady` can follow `onMountError`.
    setCameraStatus((status) => (status === 'failed' ? status : 'ready'));
  }

  function capturePhoto(source: 'camera' | 'gallery'): void {
    photoMutation.mutate(source, {
      onSuccess: (photoBase64) => {
        if (photoBase64) onPhoto(photoBase64);
      },
    });
  }

  return (
    <Screen
      footer={
        <Row justify="space-around">
          <IconButton
            variant="secondary"
            icon={Images}
            label={t('gallery')}
            onPress={() => capturePhoto('gallery')}
            isDisabled={photoMutation.isPending}
          />
          <Touchable
            role="button"
            aria-label={t('takePhoto')}
            disabled={!isCameraReady || photoMutation.isPending}
            onPress={() => capturePhoto('camera')}
            style={[styles.shutter, { borderColor: colors.accent }]}
          >
            <View style={[styles.shutterCenter, { backgroundColor: colors.accent }]} />
          </Touchable>
          <IconButton
            variant="secondary"
            icon={isTorchOn ? Zap : ZapOff}
            label={isTorchOn ? t('torchOff') : t('torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
            isDisabled={!isCameraReady}
          />
        </Row>
      }
    >
      <CameraPermissionGate>
        {cameraStatus === 'failed' ? (
          <CameraFailureView onRetry={() => setCameraStatus('starting')} />
        ) : (
          <PhotoFrame>
            {isFocused && (
              <CameraView
                ref={cameraRef}
                enableTorch={isTorchOn}
                onCameraReady={markCameraReady}
                onMountError={() => setCameraStatus('failed')}
                style={StyleSheet.absoluteFill}
              />
            )}
          </PhotoFrame>
        )}
      </CameraPermissionGate>
      {photoMutation.isError && <Notice isError message={t('readFailed')} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shutter: { width: 76, height: 76, padding: 4, borderWidth: 4, borderRadius: RADIUS.pill },
  shutterCenter: { flex: 1, borderRadius: RADIUS.pill },
});
