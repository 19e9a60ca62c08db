import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Overlay } from './Overlay';

// Without the shared mock's automatic `onDismiss`, so that each test decides when iOS sends it.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

const getModalProps = () => screen.UNSAFE_getByType(Modal).props;

async function renderClosingOverlay() {
  const onDismissed = jest.fn();
  const createOverlay = (isOpen) => (
    <Overlay isOpen={isOpen} onClose={jest.fn()} onDismissed={onDismissed} alignment="center">
      {() => null}
    </Overlay>
  );
  render(createOverlay(true));
  screen.rerender(createOverlay(false));
  await waitFor(() => expect(getModalProps().visible).toBe(false));
  return { onDismissed, reopenOverlay: () => screen.rerender(createOverlay(true)) };
}

it('calls onDismissed only after iOS has dismissed the modal', async () => {
  const { onDismissed } = await renderClosingOverlay();
  expect(onDismissed).not.toHaveBeenCalled();

  act(() => getModalProps().onDismiss());

  expect(onDismissed).toHaveBeenCalledTimes(1);
});

it('ignores a dismissal that arrives after it has reopened', async () => {
  const { onDismissed, reopenOverlay } = await renderClosingOverlay();
  reopenOverlay();

  act(() => getModalProps().onDismiss());

  expect(getModalProps().visible).toBe(true);
  expect(onDismissed).not.toHaveBeenCalled();
});
