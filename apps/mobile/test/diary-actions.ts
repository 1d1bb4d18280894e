import { listEntries, saveEntries } from '@photo-calorie/api/test/diary-requests.ts';
import { waitFor } from '@testing-library/react-native';
import { createMemberPhone, launchApp } from './launch-app.tsx';
import { openTab } from './user-actions.ts';

export async function launchWithEntries(entries, memberOverrides) {
  const context = await createMemberPhone(memberOverrides);
  await saveEntries(context.api, context.member, entries);
  await launchApp(context.phone);
  return context;
}

export async function openDiary(entries = [], memberOverrides = {}) {
  const context = await launchWithEntries(entries, memberOverrides);
  await openTab(memberOverrides.language === 'de' ? 'Tagebuch' : 'Diary');
  return context;
}

export async function expectServerEntries({ api, member }, expectedEntries, date) {
  await waitFor(async () =>
    expect(await listEntries(api, member, date)).toMatchObject(expectedEntries),
  );
}
