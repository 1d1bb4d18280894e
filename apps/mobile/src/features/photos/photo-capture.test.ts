import { act, screen } from '@testing-library/react-native';
import { launchAsMember } from '../../../test/launch-app.tsx';
import { pressButton } from '../../../test/user-actions.ts';
import { CameraScreen } from '../scans/camera-screen.tsx';

describe('the shutter', () => {
  it('is disabled after a return from another screen until the camera has restarted', async () => {
    await launchAsMember();
    await pressButton('Scan a meal');
    await screen.findByRole('button', { name: 'Take the photo', disabled: false });
    const { navigation } = screen.UNSAFE_getByType(CameraScreen).props;

    await act(async () => navigation.navigate('ScanHistory'));
    jest.spyOn(jest.requireMock('expo-camera'), 'CameraView').mockReturnValue(null);
    await act(async () => navigation.popTo('Camera'));

    expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
  });
});
