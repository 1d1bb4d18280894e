import { Text } from 'react-native';
import { launchAsMember } from '../../test/launch-app.tsx';
import { expectText, openTab, pressButton } from '../../test/user-actions.ts';

const RENDER_ERROR = new Error('Rendering failed');

let isScreenBroken;
let consoleError;

function MockChatScreen() {
  if (isScreenBroken) throw RENDER_ERROR;
  return <Text>Chat content</Text>;
}

jest.mock('../features/chat/chat-screen.tsx', () => ({ ChatScreen: () => <MockChatScreen /> }));

beforeEach(async () => {
  // React reports each error that a boundary catches.
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  isScreenBroken = true;
  await launchAsMember();
  await openTab('Ask');
  await expectText('This screen ran into a problem');
});

afterEach(() => consoleError.mockRestore());

describe('a screen that fails to render', () => {
  it('leaves the rest of the app usable', async () => {
    await openTab('Home');
    await pressButton('Add 250 ml of water');

    await expectText('250 of 1,500 ml');
  });

  it('renders again on retry', async () => {
    isScreenBroken = false;

    await pressButton('Try again');

    await expectText('Chat content');
  });
});
