import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../lib/errors/errorText';
import { getErrorCode } from '../../lib/errors/smbError';
import { getFileKind } from '../../lib/media/fileKind';
import type { RemoteFile } from '../../lib/media/types';
import { formatPhotoClock, formatPhotoDate, getPhotoTime } from '../../lib/photos/photoTime';
import { usePhotoMetadata } from '../../state/photos';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Skeleton } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/tokens';
import { CameraCard, FileCard, LocationCard } from './InfoCards';

const CAMERA_CARD_HEIGHT = 120;

interface InfoSheetProps {
  file: RemoteFile;
  isOpen: boolean;
  onClose(): void;
}

export function InfoSheet({ file, isOpen, onClose }: InfoSheetProps): ReactElement {
  const {
    data: metadata,
    error,
    isLoading,
    refetch,
  } = usePhotoMetadata(file, isOpen && getFileKind(file.path) === 'photo');
  const photoTime = getPhotoTime(metadata?.takenAt, file.modifiedAt);
  const errorCode = error && !metadata ? getErrorCode(error) : null;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isScrimHidden
      title={formatPhotoDate(photoTime, 'd MMMM yyyy')}
      subtitle={`${metadata?.takenAt ? 'Taken' : 'Modified'} on ${formatPhotoDate(photoTime, 'EEEE')} at ${formatPhotoClock(photoTime)}`}
    >
      <View style={styles.cards}>
        {isLoading && <Skeleton width="100%" height={CAMERA_CARD_HEIGHT} radius={radii.lg} />}
        {errorCode && (
          <Notice
            icon={errorCode === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={errorCode === 'unreachable' ? 'Server offline' : getErrorText(errorCode).title}
            message="The camera details have not been read yet."
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {metadata && <CameraCard metadata={metadata} />}
        <FileCard file={file} metadata={metadata} />
        {metadata && <LocationCard metadata={metadata} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
