import {
  deleteLabValueRoute,
  extractLabPageRoute,
  listLabValuesRoute,
  saveLabValuesRoute,
} from '@photo-calorie/api-contract';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { buildLabReply, buildLabValue } from '../../../test/lab-builders.ts';
import { drawBowl, encodePhoto } from '../../../test/photos.ts';

const PRIVATE_TEXT = 'private-marker-7391';

async function extractPage(api, user, { reply, photoBase64 } = {}) {
  if (reply) api.queueModelReplies(reply);
  const body = { photoBase64: photoBase64 ?? (await api.createPhoto()) };
  return api.callRoute(user, extractLabPageRoute, { body });
}

function saveValues(api, user, values) {
  return api.callRoute(user, saveLabValuesRoute, { body: { values } });
}

async function listValues(api, user) {
  return (await api.callRoute(user, listLabValuesRoute)).body.values;
}

function readModelImage(api) {
  return sharp(api.fakes.model.requests[0].jpegImages[0]).metadata();
}

describe('extracting a page', () => {
  it('returns the rows as printed with the parsed date', async ({ api, member }) => {
    const reply = buildLabReply([['HbA1c', '5,9 +', '%', '< 5,7']]);

    expect((await extractPage(api, member, { reply })).body).toEqual({
      sampledOn: '2027-03-10',
      rows: [{ marker: 'HbA1c', value: '5,9 +', unit: '%', reference: '< 5,7' }],
    });
  });

  it('stores no value', async ({ api, member }) => {
    expect((await extractPage(api, member)).status).toBe(200);
    expect(await listValues(api, member)).toEqual([]);
  });

  it('sends the model an upright photo without metadata', async ({ api, member }) => {
    const gpsTags = { IFD3: { GPSLongitudeRef: 'E', GPSLongitude: '8/1 41/1 0/1' } };
    const image = drawBowl({ width: 1200, height: 900 }).withMetadata({ orientation: 6 });

    await extractPage(api, member, {
      photoBase64: await encodePhoto(image.withExifMerge(gpsTags)),
    });

    const { width, height, exif } = await readModelImage(api);
    expect([width, height, exif]).toEqual([900, 1200, undefined]);
  });

  it('sends the model at most 2400 px', async ({ api, member }) => {
    await extractPage(api, member, { photoBase64: await encodePhoto(drawBowl().resize(3200)) });

    expect(await readModelImage(api)).toMatchObject({ width: 2400, height: 1800 });
  });

  it('is rate-limited', async ({ api, member }) => {
    api.dependencies.settings.modelCallsPerUserPerHour = 1;
    await extractPage(api, member);

    expect((await extractPage(api, member)).body.code).toBe('rateLimited');
  });
});

describe.each([
  ['a readable page', { reply: buildLabReply([[PRIVATE_TEXT, '5,9']]) }, 200],
  ['a timeout', { reply: { errorCode: 'modelTimeout' } }, 504],
  ['truncated JSON', { reply: `{"rows":[{"marker":"${PRIVATE_TEXT}"` }, 502],
  ['a reply of another shape', { reply: { samplingDate: '', rows: PRIVATE_TEXT } }, 502],
  ['a file that is no image', { photoBase64: PRIVATE_TEXT }, 422],
])('%s', (_description, options, expectedStatus) => {
  it(`answers ${expectedStatus}`, async ({ api, member }) => {
    expect((await extractPage(api, member, options)).status).toBe(expectedStatus);
  });

  it('leaves no file', async ({ api, member }) => {
    await extractPage(api, member, options);

    expect(await api.listPhotoFiles()).toEqual([]);
  });

  it('is logged without its content', async ({ api, member }) => {
    await extractPage(api, member, options);

    expect(api.fakes.logLines.join('')).toContain('/v1/lab-extractions');
    expect(api.fakes.logLines.join('')).not.toContain(PRIVATE_TEXT);
  });
});

describe('saved values', () => {
  it('keep their comparator and printed range', async ({ api, member }) => {
    const labValue = buildLabValue({ value: 0.5, comparator: '<', refLow: null });

    await saveValues(api, member, [labValue]);

    expect(await listValues(api, member)).toEqual([labValue]);
  });

  it('are not duplicated when a report is saved again with new ids', async ({ api, member }) => {
    await saveValues(api, member, [buildLabValue(), buildLabValue({ value: 140 })]);
    await saveValues(api, member, [buildLabValue(), buildLabValue({ value: 140 })]);

    expect(await listValues(api, member)).toMatchObject([{ value: 92 }, { value: 140 }]);
  });

  it('are replaced by id', async ({ api, member }) => {
    const labValue = buildLabValue();
    await saveValues(api, member, [labValue]);

    await saveValues(api, member, [{ ...labValue, value: 97 }]);

    expect(await listValues(api, member)).toMatchObject([{ value: 97 }]);
  });

  it('are not listed for another member', async ({ api, member }) => {
    await saveValues(api, member, [buildLabValue()]);

    expect(await listValues(api, await api.createMember())).toEqual([]);
  });

  it("are not affected by another member's writes to the same id", async ({ api, member }) => {
    const labValue = buildLabValue();
    const otherMember = await api.createMember();
    await saveValues(api, member, [labValue]);

    await saveValues(api, otherMember, [{ ...labValue, value: 1 }]);
    await api.callRoute(otherMember, deleteLabValueRoute, { params: { id: labValue.id } });

    expect(await listValues(api, member)).toEqual([labValue]);
  });

  it('are limited to 1000', async ({ api, member }) => {
    await saveValues(
      api,
      member,
      Array.from({ length: 1000 }, (_, value) => buildLabValue({ value })),
    );

    const { body } = await saveValues(api, member, [buildLabValue({ value: 0.5 })]);

    expect(body.code).toBe('limitReached');
    expect(await listValues(api, member)).toHaveLength(1000);
  });

  it.for(['markerName', 'sampledOn'])(
    'leave the text of %s out of the log',
    async (field, { api, member }) => {
      await saveValues(api, member, [buildLabValue({ [field]: PRIVATE_TEXT })]);

      expect(api.fakes.logLines.join('')).not.toContain(PRIVATE_TEXT);
    },
  );
});

it.for([extractLabPageRoute, listLabValuesRoute, saveLabValuesRoute, deleteLabValueRoute])(
  '$method $path requires the health consent',
  async (route, { api }) => {
    const user = await api.createUser({ consents: { health: false } });

    const { body } = await api.callRoute(user, route, { params: { id: buildLabValue().id } });

    expect(body.code).toBe('healthConsentRequired');
  },
);
