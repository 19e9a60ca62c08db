import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { pressButton } from './connectFlow';

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export function pullToRefresh(listTestId: 'tile-grid' | 'entry-list'): void {
  act(() => screen.getByTestId(listTestId).props.refreshControl.props.onRefresh());
}

export async function waitForButtonRemoval(name: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

export async function expectRoute(name: string, params?: object): Promise<void> {
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, ...(params && { params }) }),
  );
}

/** Opens the share `Media` of the only saved server in Browse, then each of `directoryNames`. */
export async function browseTo(...directoryNames: string[]): Promise<void> {
  await openTab('Browse');
  await pressButton(/, (Online|Offline|Password needed)$/);
  await pressButton('Media');
  for (const name of directoryNames) await pressButton(`${name}, folder`);
}
