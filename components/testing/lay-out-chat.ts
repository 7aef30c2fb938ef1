import { fireEvent, screen } from 'expo-router/testing-library';
import { TEST_ID } from 'react-native-gifted-chat';
import { greeting } from './samples';

/** GiftedChat draws nothing until it knows its size. */
export async function layOutChat() {
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId(TEST_ID.WRAPPER), 'layout', { nativeEvent: { layout } });
  await screen.findByText(greeting.body);
}
