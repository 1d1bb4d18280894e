import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setAppState } from '../../../test/user-actions.ts';
import { subscribeToConnectivity } from './connectivity.ts';

let unsubscribe;
afterEach(() => unsubscribe());

function setNativeState(isConnected) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
}

async function subscribeInState(isConnected) {
  const listener = jest.fn();
  setNativeState(isConnected);
  unsubscribe = subscribeToConnectivity(listener);
  await setAppState('active');
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(isConnected));
  return listener;
}

describe('subscribeToConnectivity', () => {
  it('sends no request', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

    await subscribeInState(true);

    expect(fetch).not.toHaveBeenCalled();
  });

  it('reports a connection that returned while the app was in the background', async () => {
    const listener = await subscribeInState(false);

    setNativeState(true);
    await setAppState('active');

    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  });
});
