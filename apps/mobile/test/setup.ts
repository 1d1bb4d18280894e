import { act, cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { toast } from 'sonner-native';
import { cameraPermission } from './fake-camera.tsx';
import { closeTestApis } from './test-api.ts';

configure({ asyncUtilTimeout: 15_000 });

// The presets simulate 200 % text on a tablet.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Responses of the real API arrive at any time, so no test can wrap their updates in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await act(async () => void toast.dismiss());
  cleanup();
  cameraPermission.granted = true;
  await closeTestApis();
});
