import { fireEventAsync, screen } from '@testing-library/react-native';

/** Sends the event with which the native stack reports its back button or gesture. */
export async function navigateBack() {
  const topScreen = screen.UNSAFE_root.findAll(({ props }) => !!props.onHeaderBackButtonClicked).at(
    -1,
  );
  await fireEventAsync(topScreen, 'headerBackButtonClicked');
}
