import { createSharingMember, linkCoach } from '@photo-calorie/api/test/coach-requests.ts';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakePhone } from './fake-phone.ts';
import { launchApp } from './launch-app.tsx';
import { startTestApi } from './test-api.ts';
import { openTab, pressButton } from './user-actions.ts';

/** Starts an API in which "Test Member" has given `grants` to "Test Coach". */
export async function startApiWithLink(grants, memberOverrides) {
  const api = await startTestApi();
  const member = await createSharingMember(api, memberOverrides);
  const link = await linkCoach(api, member, grants);
  return { api, member, link, coach: link.coach };
}

export async function launchAsUser(api, user) {
  const phone = createFakePhone(api, { user });
  await launchApp(phone);
  return phone;
}

export async function openCoachAccess(api, member) {
  const phone = await launchAsUser(api, member);
  await openTab('Settings');
  await pressButton(/^Coach access/);
  return phone;
}

export async function openClient(api, coach) {
  const phone = await launchAsUser(api, coach);
  await pressButton(/^Test Member/);
  return phone;
}

/** The gesture has no role or label by which to find it. */
export async function pullToRefresh() {
  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

/** Returns a list that collects a send function for each later request with `method`. */
export function delayRequests(phone, method) {
  const { sendRequest } = phone;
  const delayedRequests = [];
  phone.sendRequest = (url, init) =>
    init.method === method
      ? new Promise((resolve) => delayedRequests.push(() => sendRequest(url, init).then(resolve)))
      : sendRequest(url, init);
  return delayedRequests;
}

export async function sendDelayedRequests(delayedRequests) {
  for (const sendDelayedRequest of delayedRequests) await act(sendDelayedRequest);
}
