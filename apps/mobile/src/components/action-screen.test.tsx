import { render, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView, Text } from 'react-native';
import { ActionScreen } from './action-screen.tsx';

it.each([
  [1, ['Content']],
  [2, ['Content', 'Above', 'Below']],
])('at font scale %d scrolls %j', (fontScale, expectedTexts) => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });

  render(
    <ActionScreen
      aboveFooter={<Text>Above</Text>}
      footer={<Text>Save</Text>}
      belowFooter={<Text>Below</Text>}
    >
      <Text>Content</Text>
    </ActionScreen>,
  );

  const [content] = screen.UNSAFE_getAllByType(ScrollView);
  const texts = within(content).getAllByText(/./);
  expect(texts.map(({ props }) => props.children)).toEqual(expectedTexts);
});
