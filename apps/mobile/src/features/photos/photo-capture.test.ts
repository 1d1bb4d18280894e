import { act, screen } from '@testing-library/react-native';
import { launchAsMember } from '../../../test/launch-app.tsx';
import { navigateBack } from '../../../test/navigate-back.ts';
import { expectHeading, pressButton, setConnection } from '../../../test/user-actions.ts';

afterEach(() => jest.restoreAllMocks());

describe('the camera', () => {
  it('keeps showing a failed start that is followed by a ready event', async () => {
    await launchAsMember();
    const cameraView = jest
      .spyOn(jest.requireMock('expo-camera'), 'CameraView')
      .mockReturnValue(null);
    await pressButton('Scan a meal');
    const [{ onMountError, onCameraReady }] = cameraView.mock.lastCall;

    await act(() => {
      onMountError();
      onCameraReady();
    });

    await expectHeading('The camera did not start');
  });
});

describe('the shutter', () => {
  it('is disabled after a return from another screen until the camera has restarted', async () => {
    const { phone } = await launchAsMember();
    await pressButton('Scan a meal');
    await screen.findByRole('button', { name: 'Take the photo', disabled: false });
    await setConnection(phone, false);
    await pressButton('Type the meal instead');
    jest.spyOn(jest.requireMock('expo-camera'), 'CameraView').mockReturnValue(null);

    await navigateBack();

    expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
  });
});
