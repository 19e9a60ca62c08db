import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeLeft } from '../../../lib/library/itemLabels';
import type { LibraryVideo } from '../../../lib/library/types';
import { getProgressRatio, shouldOfferResume } from '../../../lib/playback/resume';
import { useAvailability } from '../../../state/library';
import { usePrefetchVideo } from '../../../state/playback';
import { useShareServer } from '../../../state/servers';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { GUTTER, radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ServerNotice } from '../servers/ServerNotice';

const CONTROL_HEIGHT = 50;
export const MAX_CONTROLS_WIDTH = 460;
/** Darkens the part of the pill that is still to watch. */
const REMAINDER_COLOR = 'rgba(120,60,0,0.24)';

interface PlayControlsProps {
  item: LibraryVideo;
  /** Names the video in the button, as in `Play S1 E2`. */
  name?: string;
  /** Circular buttons after the restart button. */
  children?: ReactNode;
}

/** Play or Resume, with the reason when the video cannot play. It prefetches the video. */
export function PlayControls({ item, name, children }: PlayControlsProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { video, progress } = item;
  const { isPlayable } = useAvailability(item);
  const server = useShareServer(video.file?.shareId);
  usePrefetchVideo(isPlayable ? video : null);
  const resumePoint =
    progress && !progress.finished && shouldOfferResume(progress) ? progress : null;
  const label = [resumePoint ? 'Resume' : 'Play', name].filter(Boolean).join(' ');
  return (
    <View style={styles.root}>
      <View style={styles.controls}>
        <Touchable
          label={label}
          accessibilityHint={resumePoint ? formatTimeLeft(resumePoint) : undefined}
          onPress={() => navigation.navigate('Player', { video })}
          style={[styles.pill, !isPlayable && styles.unplayable]}
        >
          {resumePoint && (
            <View style={[styles.remainder, { left: `${getProgressRatio(resumePoint) * 100}%` }]} />
          )}
          <Icon name="play" size={19} color="onAccent" />
          <Text variant="heading" color="onAccent" isCentered style={styles.label}>
            {label}
          </Text>
        </Touchable>
        <View style={styles.circles}>
          {resumePoint && (
            <IconButton
              icon="refresh"
              label="Play from the start"
              variant="filled"
              size={CONTROL_HEIGHT}
              style={styles.mirrored}
              onPress={() => navigation.navigate('Player', { video, startsOver: true })}
            />
          )}
          {children}
        </View>
      </View>
      {!isPlayable && server && <ServerNotice server={server} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { maxWidth: MAX_CONTROLS_WIDTH, paddingHorizontal: GUTTER, gap: spacing.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  circles: { flexDirection: 'row', gap: 10 },
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
  unplayable: { opacity: 0.55 },
  remainder: { ...StyleSheet.absoluteFill, backgroundColor: REMAINDER_COLOR },
  label: { flexShrink: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
