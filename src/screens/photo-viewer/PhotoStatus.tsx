import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getErrorText } from '../../lib/errors/errorText';
import { getErrorCode } from '../../lib/errors/smbError';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { usePhotoImage } from '../../state/photos';
import { useCheckServer, useShareServer } from '../../state/servers';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { createStylesHook } from '../../ui/theme';
import { MAX_READING_WIDTH, mediaColors, radii } from '../../ui/tokens';

interface Problem {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; isBusy?: boolean };
}

function useProblem(file: RemoteFile): Problem | null {
  const navigation = useNavigation();
  const server = useShareServer(file.shareId);
  const serverCheck = useCheckServer();
  const { image, error, retry } = usePhotoImage(file, 'screen');
  if (image === null) {
    return {
      icon: 'image-outline',
      title: 'This photo cannot be shown',
      message: `${getFileName(file.path)} is damaged, or this device cannot read its format.`,
    };
  }
  if (image || !error) return null;

  const code = getErrorCode(error);
  const { title, hint: message } = getErrorText(code);
  if (server && code === 'authFailed') {
    const onPress = (): void => navigation.navigate('EditServer', { serverId: server.id });
    return { icon: 'key-outline', title, message, action: { label: 'Sign in', onPress } };
  }
  if (server && code === 'unreachable') {
    const onPress = (): void => serverCheck.mutate(server.id, { onSettled: retry });
    return {
      icon: 'cloud-offline-outline',
      title: 'Server offline',
      message: `The full photo is on ${server.displayName}.`,
      action: {
        label: serverCheck.isPending ? 'Checking…' : 'Retry',
        onPress,
        isBusy: serverCheck.isPending,
      },
    };
  }
  return {
    icon: 'alert-circle-outline',
    title,
    message,
    action: { label: 'Retry', onPress: retry },
  };
}

/** For the centre of a page that has no image at all: a spinner, or what went wrong. */
export function EmptyPageStatus({ file }: { file: RemoteFile }): ReactElement | null {
  const styles = useStyles();
  const problem = useProblem(file);
  const thumbnail = usePhotoImage(file, 'thumbnail').image;
  const screenImage = usePhotoImage(file, 'screen').image;
  if (thumbnail || screenImage) return null;
  if (problem) return <EmptyState {...problem} style={styles.emptyState} />;
  return <ActivityIndicator aria-label="Loading photo" color={mediaColors.secondaryText} />;
}

/** Explains why a page stays at its thumbnail. */
export function ThumbnailOnlyNotice({ file }: { file: RemoteFile }): ReactElement | null {
  const styles = useStyles();
  const problem = useProblem(file);
  const thumbnail = usePhotoImage(file, 'thumbnail').image;
  if (!thumbnail || !problem) return null;
  return (
    <View style={styles.notice}>
      <Notice {...problem} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  emptyState: { flexGrow: 0, pointerEvents: 'box-none' },
  notice: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.overlaySurface,
  },
}));
