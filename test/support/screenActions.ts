import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function waitForButtonRemoval(name: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

export async function expectRoute(name: string, params?: object): Promise<void> {
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, ...(params && { params }) }),
  );
}
