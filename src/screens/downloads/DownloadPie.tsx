import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCompletionRatio } from '../../lib/downloads/progress';
import type { Download } from '../../lib/downloads/types';
import { useDownloadProgress } from '../../state/downloads';
import { Icon } from '../../ui/Icon';
import { mediaColors } from '../../ui/tokens';
import { ProgressRing } from '../shared/download/ProgressRing';

const RADIUS_RATIO = 0.29;
const OUTLINE_WIDTH = 1.5;
const SECTOR_INSET = 3.5;

/** Dims the artwork that it lies on, and fills a disc clockwise. `side` is the artwork's height. */
export function DownloadPie({
  download,
  side,
}: {
  download: Download;
  side: number;
}): ReactElement {
  const { bytesDone } = useDownloadProgress(download);
  const radius = Math.round(side * RADIUS_RATIO);
  const sectorRadius = radius - SECTOR_INSET;
  return (
    <View style={styles.scrim}>
      {download.status === 'failed' ? (
        <Icon name="alert-circle-outline" size={radius * 2.3} style={styles.icon} />
      ) : (
        <View
          style={[styles.outline, { width: radius * 2, height: radius * 2, borderRadius: radius }]}
        >
          <ProgressRing
            ratio={getCompletionRatio(bytesDone, download.bytesTotal)}
            size={sectorRadius * 2}
            strokeWidth={sectorRadius}
            color={mediaColors.text}
            trackColor="transparent"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0,0,0,0.52)',
  },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderColor: mediaColors.text,
  },
  icon: { color: mediaColors.text },
});
