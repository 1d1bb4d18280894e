import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

export const cameraPermission = { granted: true, canAskAgain: false };

async function getPermission() {
  return cameraPermission;
}

export function useCameraPermissions() {
  return [cameraPermission, getPermission, getPermission];
}

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: 'file:///cache/camera.jpg' }),
  }));
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => {
    reportReady();
  }, []);
  return null;
}
