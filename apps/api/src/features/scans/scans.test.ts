import { randomUUID } from 'node:crypto';
import {
  deleteScanRoute,
  getScanRoute,
  listScansRoute,
  saveProfileRoute,
} from '@photo-calorie/api-contract';
import { buildProfile } from '@photo-calorie/domain/test';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { buildDoneReply } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';
import { drawBowl, encodePhoto } from '../../../test/photos.ts';

function readModelImage(api) {
  return sharp(api.fakes.model.requests[0].jpegImages[0]).metadata();
}

describe('a scan', () => {
  it("runs all of the profile's checks in full mode", async ({ api }) => {
    const member = await api.createMember({ profile: { conditions: ['hypertension'] } });

    const { body } = await api.scanPhoto(member, { reply: buildDoneReply([{ sodiumMg: 820 }]) });

    expect(body.checks).toMatchObject([
      { check: 'bloodPressure', level: 'critical' },
      { check: 'allergy', level: 'unremarkable' },
    ]);
  });

  it('runs only the allergy check in quick mode', async ({ api }) => {
    const member = await api.createMember({ profile: { conditions: ['hypertension'] } });

    const { body } = await api.scanPhoto(member, { mode: 'quick' });

    expect(body.checks).toMatchObject([{ check: 'allergy' }]);
  });

  it('lists the allergens seen for a member without the health consent', async ({ api }) => {
    const reply = buildDoneReply([{ name: 'soy sauce' }]);

    const { body } = await api.scanPhoto(await api.createUser(), { mode: 'quick', reply });

    expect(body.checks[0].reasons).toEqual([
      {
        code: 'noProfile',
        level: 'notRated',
        seenAllergens: ['gluten', 'soybeans'],
        containedAllergens: ['gluten', 'soybeans'],
      },
    ]);
  });

  it('is refused in full mode without the health consent', async ({ api }) => {
    expect((await api.scanPhoto(await api.createUser())).body.code).toBe('healthConsentRequired');
  });

  it('warns of an allergen in the note that the model ignored', async ({ api }) => {
    const member = await api.createMember({ profile: { allergens: ['milk'] } });

    const { body } = await api.scanPhoto(member, { note: 'fried in butter' });

    expect(body.checks[0].level).toBe('noteworthy');
  });

  it('calls the model once when the request is repeated', async ({ api, member }) => {
    const id = randomUUID();

    await api.scanPhoto(member, { id });
    await api.scanPhoto(member, { id });

    expect(api.fakes.model.requests).toHaveLength(1);
  });

  it('is rated again after the profile changes', async ({ api, member }) => {
    const scan = await api.scanPhoto(member, { reply: buildDoneReply([{ name: 'soy sauce' }]) });
    await api.callRoute(member, saveProfileRoute, { body: buildProfile({ allergens: ['wheat'] }) });

    const { body } = await api.callRoute(member, getScanRoute, { params: { id: scan.body.id } });

    expect(body.checks[0].level).toBe('critical');
  });

  it('is hidden from other members', async ({ api, member }) => {
    const scan = await api.scanPhoto(member);

    const response = await api.callRoute(await api.createMember(), getScanRoute, {
      params: { id: scan.body.id },
    });

    expect(response.status).toBe(404);
  });

  it("is refused past the user's rate limit", async ({ api, member }) => {
    api.dependencies.settings.modelCallsPerUserPerHour = 1;
    await api.scanPhoto(member, { mode: 'quick' });

    expect((await api.scanPhoto(member, { mode: 'quick' })).body.code).toBe('rateLimited');
  });
});

describe('the photo that the model receives', () => {
  it('is upright and has no metadata', async ({ api, member }) => {
    const image = drawBowl({ width: 1200, height: 900 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 6/1 0/1' } });

    await api.scanPhoto(member, { photoBase64: await encodePhoto(image) });

    const { width, height, exif } = await readModelImage(api);
    expect({ width, height, exif }).toEqual({ width: 900, height: 1200, exif: undefined });
  });

  it('is at most 1280 px long', async ({ api, member }) => {
    await api.scanPhoto(member, { photoBase64: await encodePhoto(drawBowl().resize(2560)) });

    expect(await readModelImage(api)).toMatchObject({ width: 1280, height: 960 });
  });

  it('is decoded by its bytes, not by its declared type', async ({ api, member }) => {
    const photoBase64 = `data:image/heic;base64,${await api.createPhoto()}`;

    expect((await api.scanPhoto(member, { photoBase64 })).body.status).toBe('done');
  });
});

describe('the scan history', () => {
  it('omits failed and deleted scans', async ({ api, member }) => {
    const keptScan = await api.scanPhoto(member);
    const deletedScan = await api.scanPhoto(member);
    await api.scanPhoto(member, { reply: { status: 'noFood' } });
    await api.callRoute(member, deleteScanRoute, { params: { id: deletedScan.body.id } });

    const { body } = await api.callRoute(member, listScansRoute);

    expect(body.scans.map(({ id }) => id)).toEqual([keptScan.body.id]);
  });

  it('continues with the oldest scan on the second page', async ({ api, member }) => {
    const oldestScan = await api.scanPhoto(member);
    for (let count = 0; count < 30; count += 1) await api.scanPhoto(member, { mode: 'quick' });
    const firstPage = await api.callRoute(member, listScansRoute);

    const { body } = await api.callRoute(member, listScansRoute, {
      query: { cursor: firstPage.body.nextCursor },
    });

    expect(body).toMatchObject({ scans: [{ id: oldestScan.body.id }], nextCursor: null });
  });
});
