import type { ReactElement } from 'react';
import { getSyncErrorCode, getSyncErrorText, type SyncErrorCode } from '../../lib/sync/syncError';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/Toast';

interface SyncErrorNoticeProps {
  code: SyncErrorCode;
  onDismiss?(): void;
}

export function SyncErrorNotice({ code, onDismiss }: SyncErrorNoticeProps): ReactElement {
  const { title, hint } = getSyncErrorText(code);
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={hint}
      action={onDismiss && { label: 'Dismiss', onPress: onDismiss }}
    />
  );
}

export function showErrorToast(error: unknown): void {
  const { title, hint } = getSyncErrorText(getSyncErrorCode(error));
  showToast(`${title}. ${hint}`, 'error');
}

/** Unlike a callback of `mutate`, it also reports after the component has unmounted. */
export function showOutcomeToast(operation: Promise<unknown>, successMessage: string): void {
  operation.then(() => showToast(successMessage), showErrorToast);
}
