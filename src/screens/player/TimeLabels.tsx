import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimecode } from '../../lib/format/units';
import { usePlayerState } from '../../state/player';
import { spacing } from '../../ui/tokens';
import { useControlsState } from './controlsStore';
import { OverlayText } from './OverlayText';
import { overlayStyles } from './playerLayout';

const TEXT_PROPS = { variant: 'detail', weight: 'medium', hasTabularDigits: true } as const;

/** Hidden from screen readers, which read the scrub bar's value. */
export function TimeLabels(): ReactElement {
  const scrubPositionSec = useControlsState((state) => state.scrubPositionSec);
  const elapsedSec = usePlayerState(({ positionSec }) =>
    Math.floor(scrubPositionSec ?? positionSec),
  );
  const durationSec = usePlayerState((state) => Math.floor(state.durationSec));
  const loop = usePlayerState((state) => state.loop);
  const rate = usePlayerState((state) => state.rate);
  return (
    <View aria-hidden style={[overlayStyles.row, overlayStyles.untouchable, styles.root]}>
      <OverlayText {...TEXT_PROPS}>{formatTimecode(elapsedSec)}</OverlayText>
      {rate !== 1 && <OverlayText {...TEXT_PROPS} color="accent">{`${rate}×`}</OverlayText>}
      <OverlayText {...TEXT_PROPS} color="accent" style={styles.loop}>
        {loop &&
          (loop.endSec === null
            ? `Loop from ${formatTimecode(loop.startSec)}`
            : `Loop ${formatTimecode(loop.startSec)}–${formatTimecode(loop.endSec)}`)}
      </OverlayText>
      {durationSec > 0 && (
        <OverlayText
          {...TEXT_PROPS}
          style={overlayStyles.secondaryText}
        >{`−${formatTimecode(durationSec - elapsedSec)}`}</OverlayText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { marginTop: -spacing.md, gap: spacing.md },
  loop: { flex: 1 },
});
