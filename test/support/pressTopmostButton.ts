import { fireEvent, screen } from '@testing-library/react-native';

/** The screen beneath a transparent modal stays in the tree, and may have a button of the same name. */
export function pressTopmostButton(name: string): void {
  const topmostButton = screen.getAllByRole('button', { name }).at(-1);
  if (topmostButton) fireEvent.press(topmostButton);
}
