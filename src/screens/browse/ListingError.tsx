import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../lib/errors/errorText';
import type { SmbErrorCode } from '../../lib/errors/smbError';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';

interface ListingErrorProps {
  errorCode: SmbErrorCode;
  serverId: number | undefined;
  /** A notice above entries that are known already, instead of a state that fills the screen. */
  isCompact: boolean;
  isRetrying: boolean;
  onRetry(): void;
}

export function ListingError({
  errorCode,
  serverId,
  isCompact,
  isRetrying,
  onRetry,
}: ListingErrorProps): ReactElement {
  const navigation = useNavigation();
  const { title, hint } = getErrorText(errorCode);
  const isOffline = errorCode === 'unreachable';
  const action =
    errorCode === 'authFailed' && serverId !== undefined
      ? { label: 'Sign in', onPress: () => navigation.navigate('EditServer', { serverId }) }
      : { label: isRetrying ? 'Checking…' : 'Retry', onPress: onRetry };
  const content = {
    icon: isOffline ? 'cloud-offline-outline' : 'alert-circle-outline',
    tone: isOffline ? 'neutral' : 'danger',
    title: isOffline ? 'Server offline' : title,
    message: hint,
    action,
  } as const;
  return isCompact ? <Notice {...content} /> : <EmptyState {...content} style={styles.fullState} />;
}

const styles = StyleSheet.create({ fullState: { paddingTop: spacing.xxl * 2 } });
