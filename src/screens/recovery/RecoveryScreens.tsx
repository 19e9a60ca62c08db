import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenColumn } from '../../ui/Screen';

interface RecoveryScreenProps {
  onRetry(): void;
}

export function LaunchFailureScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenColumn>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Your library could not be opened"
          message="Nothing has been deleted. Check that this device has free space and that Homereel is up to date."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </ScreenColumn>
    </Screen>
  );
}

export function CrashScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenColumn>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your library, downloads and watch progress are safe."
          action={{ label: 'Reopen Homereel', onPress: onRetry }}
        />
      </ScreenColumn>
    </Screen>
  );
}
