import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './render-app';

/** Presses the element with `text` and waits for the work that the press starts. */
export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

/** Replaces the text of the input with the accessible name `label`. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
