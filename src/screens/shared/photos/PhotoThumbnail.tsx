import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../../lib/errors/smbError';
import type { RemoteFile } from '../../../lib/media/types';
import { useCellThumbnail } from '../../../state/photos';
import { Icon } from '../../../ui/Icon';
import { durationsMs } from '../../../ui/tokens';

interface PhotoThumbnailProps {
  file: RemoteFile;
  iconSize: number;
  isOnScreen: boolean;
}

/** Fills its parent, with an icon in place of a photo that is damaged or out of reach. */
export function PhotoThumbnail({
  file,
  iconSize,
  isOnScreen,
}: PhotoThumbnailProps): ReactElement | null {
  const { image, error } = useCellThumbnail(file, isOnScreen);
  if (image) {
    return (
      <Image
        source={{ uri: image.uri }}
        recyclingKey={image.uri}
        cachePolicy="memory"
        transition={durationsMs.fast}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (image === undefined && !error) return null;
  return (
    <View testID="photo-placeholder" style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon
        name={getErrorCode(error) === 'unreachable' ? 'cloud-offline-outline' : 'image-outline'}
        size={iconSize}
        color="secondaryText"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', opacity: 0.6 },
});
