import { buildWaterEntry } from '@photo-calorie/api/test/builders.ts';
import { saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { createMemberPhone, launchApp, restartApp } from '../../test/launch-app.tsx';
import { expectText } from '../../test/user-actions.ts';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

/** Makes each call of the method wait until the returned function is called. */
function blockCalls(object, methodName) {
  const method = object[methodName];
  let releaseCalls;
  const release = new Promise((resolve) => (releaseCalls = resolve));
  object[methodName] = jest.fn((...args) => release.then(() => method(...args)));
  return releaseCalls;
}

describe('starting the app', () => {
  it('keeps the splash screen until the stored session is read', async () => {
    const { phone } = await createMemberPhone();
    const { tokenStore } = phone.services;
    const releaseRead = blockCalls(tokenStore, 'readValue');
    SplashScreen.hide.mockClear();

    await launchApp(phone);
    await waitFor(() => expect(tokenStore.readValue).toHaveBeenCalled());
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    releaseRead();

    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  it('renders Home from the cache before any request is answered', async () => {
    const { api, member, phone } = await createMemberPhone();
    await saveEntries(api, member, [buildWaterEntry({ ml: 500 })]);
    await launchApp(phone);
    await waitFor(() => expect([...phone.storedValues.values()].join()).toContain('"ml":500'));
    const releaseRequests = blockCalls(phone, 'sendRequest');

    await restartApp(phone);

    await expectText('500 of 1,500 ml');
    releaseRequests();
  });
});
