import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** A tab's role differs between the platforms; its label does not. */
export async function openTab(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function setConnection(phone, isOnline) {
  await act(async () => phone.setOnline(isOnline));
}

/** `state` is "background" or "active". */
export async function setAppState(state) {
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener(state);
    }
  });
}

/** Answers the open date picker. */
export async function pickDate(date) {
  await enterText('YYYY-MM-DD', date);
  await pressButton('OK');
}

export async function expectText(text) {
  await waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

/** A check card's heading reads "<check>: <level>". */
export async function expectHeading(name) {
  await waitFor(() => expect(screen.getByRole('heading', { name })).toBeOnTheScreen());
}

export async function signInWithCode(api, email = `${randomUUID()}@example.com`) {
  await enterText('E-mail address', email);
  await pressButton('Send me a code');
  await screen.findByLabelText('Code');
  await enterText('Code', await api.getLastSignInCode());
}

/** From Home: opens the camera and takes a photo, to which the model gives `replies` in turn. */
export async function photographMeal(api, ...replies) {
  await api.queueModelReplies(...replies);
  await pressButton('Scan a meal');
  await pressButton('Take the photo');
}

/** From Home: types a meal and opens its result. */
export async function typeMeal(text) {
  await pressButton('Type a meal');
  await enterText('What are you eating?', text);
  await pressButton('Check the meal');
}
