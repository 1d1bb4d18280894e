import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  deleteAccountRoute,
  deleteHealthDataRoute,
  formatRouteUrl,
  getAccountRoute,
  recordConsentsRoute,
  saveDiaryEntryRoute,
  saveLabValuesRoute,
  saveProfileRoute,
  startScanRoute,
} from '@photo-calorie/api-contract';
import { buildProfile } from '@photo-calorie/domain/test';
import { describe, expect } from 'vitest';
import { buildMealEntry } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';
import { buildLabValue } from '../../../test/lab-builders.ts';

function setHealthConsent(api, member, health) {
  const body = { decisions: { health }, textVersion: '2', language: 'de' };
  return api.callRoute(member, recordConsentsRoute, { body });
}

/** Runs `operation` after the request has passed the access check and before its body arrives. */
function callRouteAround(api, member, route, body, operation) {
  async function* streamBody() {
    await operation();
    yield JSON.stringify(body);
  }
  return api.app.inject({
    method: route.method,
    url: formatRouteUrl(route, { params: { id: randomUUID() } }),
    headers: {
      authorization: `Bearer ${member.tokens.accessToken}`,
      'content-type': 'application/json',
      'transfer-encoding': 'chunked',
    },
    payload: Readable.from(streamBody(), { objectMode: false }),
  });
}

describe('a pending write', () => {
  it.for([
    ['lab values', saveLabValuesRoute, { values: [buildLabValue()] }],
    ['a diary entry', saveDiaryEntryRoute, buildMealEntry()],
    ['a profile', saveProfileRoute, buildProfile()],
  ])('of %s is refused after a withdrawal', async ([, route, body], { api, member }) => {
    const response = await callRouteAround(api, member, route, body, () =>
      setHealthConsent(api, member, false),
    );

    expect(response.json().code).toBe('healthConsentRequired');
  });

  it('is refused after the deletion of the account', async ({ api, member }) => {
    const response = await callRouteAround(api, member, saveProfileRoute, buildProfile(), () =>
      api.callRoute(member, deleteAccountRoute),
    );

    expect(response.json().code).toBe('accountDeleted');
  });
});

describe('a scan that is uploading during a withdrawal', () => {
  async function scanDuringWithdrawal(api, mode) {
    const member = await api.createMember({ profile: { allergens: ['lupin'] } });
    const body = { mode, language: 'en', photoBase64: await api.createPhoto() };
    return callRouteAround(api, member, startScanRoute, body, () =>
      setHealthConsent(api, member, false),
    );
  }

  it('is refused in full mode', async ({ api }) => {
    const response = await scanDuringWithdrawal(api, 'full');

    expect(response.json().code).toBe('healthConsentRequired');
  });

  it('reaches the model without the profile in quick mode', async ({ api }) => {
    await scanDuringWithdrawal(api, 'quick');

    expect(api.fakes.model.requests[0].userText).not.toContain('lupin');
  });
});

describe('a pending deletion of the health data', () => {
  it('deletes nothing after a new consent', async ({ api, member }) => {
    await setHealthConsent(api, member, false);

    await callRouteAround(api, member, deleteHealthDataRoute, {}, () =>
      setHealthConsent(api, member, true),
    );

    const { body } = await api.callRoute(member, getAccountRoute);
    expect(body.profile).toEqual(member.account.profile);
  });
});
