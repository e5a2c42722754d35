import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button once it appears, and flushes the updates that the press causes. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
