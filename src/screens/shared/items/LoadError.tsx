import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState';

/** Shown when a query of the local database fails. */
export function LoadError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="The library could not be read"
      message="Check that this device has free storage, then try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
