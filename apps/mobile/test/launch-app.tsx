import { render, screen } from '@testing-library/react-native';
import { App } from '../src/app.tsx';
import { createFakePhone } from './fake-phone.ts';
import { startTestApi } from './test-api.ts';

/** Starts a new app process. The services of the previous one can no longer store or send. */
export function createProcessServices(phone) {
  const { fetch, storage } = phone.services;
  const processId = Symbol('process');
  phone.processId = processId;

  const guardCall =
    (call) =>
    (...args) =>
      phone.processId === processId ? call(...args) : Promise.reject(new Error('Process ended'));
  return Object.assign(Object.create(phone.services), {
    fetch: guardCall(fetch),
    storage: {
      ...storage,
      multiSet: guardCall(storage.multiSet),
      multiRemove: guardCall(storage.multiRemove),
    },
  });
}

export async function launchApp(phone) {
  await render(<App services={createProcessServices(phone)} />);
}

/** Ends the app without any notice to it, as the system does, and starts it again. */
export async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

/** Creates an API, a member, and a phone on which the member is signed in. */
export async function createMemberPhone({ language, ...memberOverrides } = {}) {
  const api = await startTestApi();
  const member = await api.createMember(memberOverrides);
  const phone = createFakePhone(api, { user: member, language });
  phone.photoBase64 = await api.createPhoto();
  return { api, member, phone };
}

export async function launchAsMember(overrides) {
  const context = await createMemberPhone(overrides);
  await launchApp(context.phone);
  return context;
}

export async function launchSignedOut() {
  const api = await startTestApi();
  const phone = createFakePhone(api);
  await launchApp(phone);
  return { api, phone };
}
