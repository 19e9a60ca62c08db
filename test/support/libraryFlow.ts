import { act, screen } from '@testing-library/react-native';
import { openTab, pressButton } from './screenActions';

export function pullToRefresh(listTestId: 'tile-grid' | 'entry-list'): void {
  act(() => screen.getByTestId(listTestId).props.refreshControl.props.onRefresh());
}

/** Opens the share `Media` of the only saved server in Browse, then each of `directoryNames`. */
export async function browseTo(...directoryNames: string[]): Promise<void> {
  await openTab('Browse');
  await pressButton(/, (Online|Offline|Password needed)$/);
  await pressButton('Media');
  for (const name of directoryNames) await pressButton(`${name}, folder`);
}
