import { listLabValuesRoute, saveLabValuesRoute } from '@photo-calorie/api-contract';
import { buildLabReply, buildLabValue } from '@photo-calorie/api/test/lab-builders.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemberPhone, launchApp, restartApp } from '../../../test/launch-app.tsx';
import { navigateBack } from '../../../test/navigate-back.ts';
import {
  enterText,
  expectText,
  openTab,
  pickDate,
  pressButton,
  setAppState,
  setConnection,
} from '../../../test/user-actions.ts';

const HBA1C_ROW = ['HbA1c', '5,9 +', '%', '< 5,7'];

async function openLabs() {
  await openTab('Settings');
  await pressButton('Lab values');
}

async function launchLabs(values) {
  const context = await createMemberPhone();
  if (values) {
    await context.api.callRouteAs(context.member, saveLabValuesRoute, { body: { values } });
  }
  await launchApp(context.phone);
  await openLabs();
  return context;
}

async function photographPage({ api }, reply, buttonName = 'Photograph a report') {
  await api.queueModelReplies(reply);
  await pressButton(buttonName);
  await pressButton('Take the photo');
}

async function saveAndListValues({ api, member }) {
  await pressButton(/^Save/);
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Save/ }).length).toBe(0));
  return (await api.callRouteAs(member, listLabValuesRoute, {})).body.values;
}

describe('photographing a report', () => {
  it('saves the rows of two pages under the date of the first', async () => {
    const context = await launchLabs();

    await photographPage(context, buildLabReply([HBA1C_ROW]));
    await photographPage(context, buildLabReply([['Kalium', '4,2', 'mval/l']], ''), 'Add a page');

    expect(await saveAndListValues(context)).toMatchObject([
      { markerName: 'HbA1c', value: 5.9, refHigh: 5.7, sampledOn: '2027-03-10' },
      { markerName: 'Potassium', value: 4.2, unit: 'mmol/L', sampledOn: '2027-03-10' },
    ]);
  });

  it.each([
    ['times out', { errorCode: 'modelTimeout' }, /^The AI took too long/],
    ['has no rows', buildLabReply([]), /^We found no lab values/],
  ])('goes back to the first page when the second %s', async (_cause, reply, expectedMessage) => {
    const context = await launchLabs();
    await photographPage(context, buildLabReply([HBA1C_ROW]));

    await photographPage(context, reply, 'Add a page');
    await expectText(expectedMessage);
    await navigateBack();

    await expectText('Save 1 value');
  });

  it('sends the same photo again on retry', async () => {
    const context = await launchLabs();
    await photographPage(context, { errorCode: 'modelTimeout' });
    await context.api.queueModelReplies(buildLabReply([HBA1C_ROW]));

    await pressButton('Try again');

    await expectText('Save 1 value');
  });

  it('offers no retry for an unreadable file', async () => {
    const context = await launchLabs();
    context.phone.photoBase64 = 'AAAA';

    await photographPage(context, buildLabReply([HBA1C_ROW]));

    await expectText('Take another photo');
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('shows a row without a number and does not save it', async () => {
    const context = await launchLabs();

    await photographPage(context, buildLabReply([HBA1C_ROW, ['Kalium', 'hämolytisch']]));

    await expectText('hämolytisch');
    expect(await saveAndListValues(context)).toMatchObject([{ markerName: 'HbA1c' }]);
  });

  it('lets the user enter an ambiguous number', async () => {
    const context = await launchLabs();
    await photographPage(context, buildLabReply([['CK', '1.250', 'U/l']]));

    await pressButton(/This number is unclear/);
    await enterText('Value', '1250');
    await pressButton('Done');

    expect(await saveAndListValues(context)).toMatchObject([{ markerName: 'CK', value: 1250 }]);
  });

  it('saves a page without a date only after one is chosen', async () => {
    const context = await launchLabs();
    await photographPage(context, buildLabReply([HBA1C_ROW], ''));
    expect(await screen.findByRole('button', { name: 'Save 1 value' })).toBeDisabled();

    await pressButton('Choose the date');
    await pickDate('2027-02-01');

    expect(await saveAndListValues(context)).toMatchObject([{ sampledOn: '2027-02-01' }]);
  });

  it('keeps the rows after a failed save', async () => {
    const context = await launchLabs();
    await photographPage(context, buildLabReply([HBA1C_ROW]));
    await expectText('Save 1 value');

    await setConnection(context.phone, false);
    await pressButton('Save 1 value');
    await expectText(/^The server cannot be reached/);
    await setConnection(context.phone, true);

    expect(await saveAndListValues(context)).toHaveLength(1);
  });
});

describe('typing a value', () => {
  it('saves 5,9 as 5.9 with the suggested marker and unit', async () => {
    const context = await launchLabs();

    await pressButton('Type a value');
    await enterText('Marker', 'langzeit');
    await pressButton('HbA1c');
    await pressButton('%');
    await enterText('Value', '5,9');

    expect(await saveAndListValues(context)).toMatchObject([
      { markerName: 'HbA1c', value: 5.9, unit: '%' },
    ]);
  });

  it("takes the marker and the unit from a marker's history", async () => {
    const context = await launchLabs([buildLabValue()]);
    await pressButton(/Glucose/);

    await pressButton('Type a value');
    await enterText('Value', '120');

    expect(await saveAndListValues(context)).toContainEqual(
      expect.objectContaining({ markerName: 'Glucose', value: 120, unit: 'mg/dL' }),
    );
  });

  it('suggests the latest printed range', async () => {
    const valueWithoutRange = buildLabValue({
      sampledOn: '2027-04-10',
      referenceText: '',
      refLow: null,
      refHigh: null,
    });
    const context = await launchLabs([buildLabValue(), valueWithoutRange]);
    await pressButton(/Glucose/);

    await pressButton('Type a value');
    await enterText('Value', '120');
    await pressButton(/^70 - 99$/);

    expect(await saveAndListValues(context)).toContainEqual(
      expect.objectContaining({ value: 120, refLow: 70, refHigh: 99 }),
    );
  });

  it('suggests no range for another unit', async () => {
    await launchLabs([buildLabValue()]);
    await pressButton(/Glucose/);

    await pressButton('Type a value');
    await pressButton('mmol/L');

    expect(screen.queryByRole('button', { name: /^70 - 99$/ })).toBeNull();
  });

  it("starts with today's date on a later day", async () => {
    const context = await launchLabs([buildLabValue()]);
    await pressButton(/Glucose/);
    await pressButton('Type a value');
    await enterText('Value', '120');
    await saveAndListValues(context);

    await setAppState('background');
    context.phone.time = new Date('2027-07-17T08:00:00Z');
    await setAppState('active');
    await pressButton('Type a value');

    await expectText(/17 July/);
  });

  it('keeps the date for the next value', async () => {
    const context = await launchLabs();
    await pressButton('Type a value');
    await enterText('Marker', 'INR');
    await enterText('Value', '2.8');
    await pressButton(/July/);
    await pickDate('2027-02-01');
    await saveAndListValues(context);

    await pressButton('Type a value');

    await expectText(/February/);
  });

  it('asks for a number when the value has none', async () => {
    await launchLabs();

    await pressButton('Type a value');
    await enterText('Value', 'high');
    await pressButton('Save');

    await expectText('Enter a number, such as 5.9 or <0.5.');
  });
});

describe('a saved value', () => {
  it('changes in the chart and the list after an edit', async () => {
    await launchLabs([buildLabValue()]);

    await pressButton(/Glucose/);
    await pressButton(/March/);
    await enterText('Value', '120');
    await pressButton('Save');

    expect(await screen.findByRole('img', { name: /Latest value: 120 mg\/dL/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Above the printed range/ })).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { phone } = await launchLabs([buildLabValue()]);

    await pressButton(/Glucose/);
    await pressButton(/March/);
    await pressButton('Delete');

    await expectText(/^Photograph a lab report or type/);
    expect(phone.confirmations).toMatchObject([{ title: 'Delete this value?' }]);
  });

  it('is readable offline after a restart', async () => {
    const { phone } = await launchLabs([buildLabValue()]);
    await waitFor(() => expect([...phone.storedValues.values()].join()).toContain('Glucose'));

    await setConnection(phone, false);
    await restartApp(phone);
    await openLabs();

    await expectText('Within the printed range');
  });
});
