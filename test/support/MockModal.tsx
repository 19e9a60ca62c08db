import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import type { ModalProps } from 'react-native';

const PresetModal: ComponentType<ModalProps> = jest.requireActual(
  '@react-native/jest-preset/jest/mocks/Modal',
).default;

/** Adds iOS's `onDismiss` event, which React Native's own mock never sends. */
export function MockModal(props: ModalProps): ReactElement {
  const reportDismissal = useEffectEvent(() => props.onDismiss?.());
  useEffect(() => {
    if (props.visible === false) reportDismissal();
  }, [props.visible]);
  return <PresetModal {...props} />;
}
