import { signOutRoute } from '@photo-calorie/api-contract';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createMemberPhone,
  launchApp,
  launchAsMember,
  restartApp,
} from '../../../test/launch-app.tsx';
import {
  enterText,
  expectHeading,
  expectText,
  openTab,
  pressButton,
  setConnection,
  signInWithCode,
} from '../../../test/user-actions.ts';

async function openChat(...replies) {
  const context = await launchAsMember({ profile: { allergens: ['peanuts'] } });
  await context.api.queueModelReplies(...replies);
  await openTab('Ask');
  return context;
}

async function askQuestion(question = 'Any snack ideas?') {
  await enterText('Your question', question);
  await pressButton('Send');
}

describe('the chat', () => {
  it('answers a suggested question and warns of an allergen in the answer', async () => {
    await openChat(['Try an apple with **pea', 'nut butter**.']);

    await pressButton('Which snacks suit my goal?');

    await expectHeading('Allergies: Critical');
    await expectText('Try an apple with peanut butter.');
    await expectText('“peanut butter” contains peanuts.');
  });

  it('shows the level of a warning both above and below the answer', async () => {
    await openChat('Try peanuts.');

    await askQuestion();

    expect(await screen.findAllByText('Critical')).toHaveLength(2);
  });

  it('says that an answer is not checked against medication', async () => {
    const { api } = await launchAsMember({ profile: { medications: ['anticoagulant'] } });
    await api.queueModelReplies('Eat more kale.');
    await openTab('Ask');

    await askQuestion();

    await expectText(/Answers are not checked against medication/);
    expect(screen.queryByText('Unremarkable')).not.toBeOnTheScreen();
  });

  it('marks and checks a stopped answer', async () => {
    await openChat(['Try peanuts', { stalls: true }]);
    await askQuestion();
    await screen.findByText('Try peanuts');

    await pressButton('Stop the answer');

    await expectText('This answer was cut off.');
    await expectHeading('Allergies: Critical');
  });

  it('replaces an answer that timed out on retry', async () => {
    await openChat(['Try peanuts', { errorCode: 'modelTimeout' }], 'Try an apple.');
    await askQuestion();
    await screen.findByText(/^This answer was cut off. The AI took too long/);

    await pressButton('Try again');

    await expectHeading('Allergies: Not Rated');
    expect(screen.queryByText('Try peanuts')).toBeNull();
  });

  it('is still there after an ended session and a new sign-in', async () => {
    const { api, member, phone } = await openChat('Try an apple.');
    await askQuestion();
    await expectHeading('Allergies: Not Rated');
    await api.callRoute(member, signOutRoute);
    await restartApp(phone);

    await signInWithCode(api, member.account.email);
    await openTab('Ask');

    await expectText('Try an apple.');
  });

  it('renews an expired access token', async () => {
    const { api } = await openChat('Try an apple.');
    await api.setClock('2027-07-10T13:00:00Z');

    await askQuestion();

    await expectHeading('Allergies: Not Rated');
  });

  it('offers to dial 112 for acute symptoms while offline', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    const { phone } = await openChat();
    await setConnection(phone, false);

    await askQuestion('My throat is swelling');
    await pressButton('Call 112');

    expect(openUrl).toHaveBeenCalledWith('tel:112');
  });

  it('keeps an overlong question and names the limit', async () => {
    await openChat();

    await enterText('Your question', 'a'.repeat(1001));

    await expectText(/At most 1,000 characters fit/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores and checks the answers after a restart', async () => {
    const { phone } = await openChat('Try peanuts.');
    await askQuestion();
    await expectHeading('Allergies: Critical');

    await restartApp(phone);
    await openTab('Ask');

    await expectText('Try peanuts.');
    await expectHeading('Allergies: Critical');
  });

  it('stores only the last 50 exchanges', async () => {
    const { api, member, phone } = await createMemberPhone({ profile: { allergens: ['peanuts'] } });
    const key = `account:${member.account.id}:chat`;
    const exchanges = Array.from({ length: 50 }, (_, index) => ({
      id: String(index),
      question: 'Hi',
      answer: 'Hello',
      isComplete: true,
    }));
    phone.storedValues.set(key, JSON.stringify({ version: 1, exchanges }));
    await api.queueModelReplies('Try peanuts.');
    await launchApp(phone);
    await openTab('Ask');

    await askQuestion();
    await expectHeading('Allergies: Critical');

    const storedExchanges = JSON.parse(phone.storedValues.get(key)).exchanges;
    expect(storedExchanges).toHaveLength(50);
    expect(storedExchanges[0].id).toBe('1');
  });

  it('says so when the messages cannot be stored', async () => {
    const { phone } = await openChat('Try an apple.');
    phone.isStorageFull = true;

    await askQuestion();

    await expectText(/^The latest messages could not be stored/);
  });

  it('clears the stored messages during an answer', async () => {
    const { phone } = await openChat(['Try an apple', { stalls: true }]);
    await askQuestion();
    await screen.findByText('Try an apple');

    await pressButton('Clear the chat');
    await screen.findByRole('button', { name: 'Send' });

    await expectText('What would you like to know?');
    expect([...phone.storedValues.values()].join()).not.toMatch(/snack ideas|Try an apple/);
  });

  it('mails a reported answer only after confirmation', async () => {
    const { api, phone } = await openChat('Try an apple.');
    await askQuestion();
    phone.confirmationAnswer = false;
    await pressButton('Report this answer');

    phone.confirmationAnswer = true;
    await pressButton('Report this answer');

    await expectText('Reported. Thank you.');
    expect(await api.listMails()).toMatchObject([
      { text: expect.stringContaining('Try an apple.') },
    ]);
  });
});
