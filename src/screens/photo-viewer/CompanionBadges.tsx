import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSameFile } from '../../lib/media/fileIdentity';
import { getExtension } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { usePhotoCompanions } from '../../state/photos';
import { useFileVideo } from '../../state/photoViewer';
import { Text } from '../../ui/Text';
import { mediaColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { LivePhotoIcon } from '../shared/photos/LivePhotoIcon';

interface BadgeProps {
  text: string;
  label: string;
  isSelected?: boolean;
  onPress(): void;
  children?: ReactNode;
}

function Badge({ text, label, isSelected, onPress, children }: BadgeProps): ReactElement {
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        {children}
        <Text variant="caption" weight="bold" color={isSelected ? 'background' : 'text'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

interface CompanionBadgesProps {
  file: RemoteFile;
  displayedFile: RemoteFile;
  /** Null shows `file` again. */
  onRawSelect(rawFile: RemoteFile | null): void;
}

/** Switches between a photo and its RAW file, and plays the clip of a Live Photo. */
export function CompanionBadges({
  file,
  displayedFile,
  onRawSelect,
}: CompanionBadgesProps): ReactElement {
  const navigation = useNavigation();
  const { rawFile, liveClip = null } = usePhotoCompanions(file) ?? {};
  const video = useFileVideo(liveClip);
  const isRawDisplayed = !isSameFile(displayedFile, file);
  const format = getExtension(file.path).toUpperCase().replace('JPG', 'JPEG');
  return (
    <View style={styles.row}>
      {video && (
        <Badge
          text="LIVE"
          label="Play Live Photo"
          onPress={() => navigation.navigate('Player', { video, startsOver: true })}
        >
          <LivePhotoIcon size={16} color={mediaColors.text} />
        </Badge>
      )}
      {rawFile && (
        <>
          <Badge
            text={format}
            label={`Show ${format}`}
            isSelected={!isRawDisplayed}
            onPress={() => onRawSelect(null)}
          />
          <Badge
            text="RAW"
            label="Show RAW"
            isSelected={isRawDisplayed}
            onPress={() => onRawSelect(rawFile)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  badge: {
    minHeight: 28,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: mediaColors.track,
    backgroundColor: mediaColors.badge,
  },
  selectedBadge: { backgroundColor: mediaColors.text },
});
