import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenColumn } from '../../ui/Screen';

interface RecoveryScreenProps {
  onRetry(): void;
}

function FailureScreen(
  props: Pick<ComponentProps<typeof EmptyState>, 'title' | 'message' | 'action'>,
): ReactElement {
  return (
    <Screen>
      <ScreenColumn>
        <EmptyState icon="alert-circle-outline" tone="danger" {...props} />
      </ScreenColumn>
    </Screen>
  );
}

export function LaunchFailureScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <FailureScreen
      title="Your library could not be opened"
      message="Nothing has been deleted. Check that this device has free space and that Homereel is up to date."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function CrashScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your library, downloads and watch progress are safe."
      action={{ label: 'Reopen Homereel', onPress: onRetry }}
    />
  );
}
