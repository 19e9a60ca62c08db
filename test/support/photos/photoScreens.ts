import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/navigationRef';

export function getCurrentRoute(): { name: string; params?: object } | undefined {
  return navigationRef.getCurrentRoute();
}

/** Resolves once the viewer shows the file. */
export async function waitForViewerFile(fileName: string): Promise<void> {
  await screen.findByRole('slider', { name: 'Photo', value: { text: fileName } });
}

/** Moves as a screen reader does, since Jest has no layout for a swipe to act on. */
export async function stepViewer(actionName: 'increment' | 'decrement'): Promise<void> {
  const pager = screen.getByRole('slider', { name: 'Photo' });
  await act(async () => fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName } }));
}
