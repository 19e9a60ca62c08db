import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhotoClock, formatPhotoDate } from '../../lib/photos/photoTime';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { mediaColors, spacing } from '../../ui/tokens';

interface ViewerHeaderProps {
  /** Null while it loads. */
  photoTime: string | null;
  onClose(): void;
  onInfoPress(): void;
}

export function ViewerHeader({ photoTime, onClose, onInfoPress }: ViewerHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Close"
        variant="media"
        onPress={onClose}
        style={styles.button}
      />
      <View style={styles.titles}>
        {photoTime !== null && (
          <>
            <Text
              role="heading"
              variant="label"
              weight="bold"
              isCentered

              maxFontSizeMultiplier={1.4}
            >
              {formatPhotoDate(photoTime, 'd MMMM yyyy')}
            </Text>
            <Text
              variant="caption"
              isCentered
              hasTabularDigits
              maxFontSizeMultiplier={1.4}
              style={styles.clock}
            >
              {formatPhotoClock(photoTime)}
            </Text>
          </>
        )}
      </View>
      <IconButton
        icon="information-circle-outline"
        label="Info"
        variant="media"
        onPress={onInfoPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
  clock: { color: mediaColors.secondaryText },
  button: { borderWidth: StyleSheet.hairlineWidth, borderColor: mediaColors.track },
});
