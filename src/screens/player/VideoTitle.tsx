import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { joinDetails } from '../../lib/format/units';
import { getVideoLabels } from '../../lib/format/videoLabels';
import { usePlayerState } from '../../state/player';
import { OverlayText } from './OverlayText';
import { overlayStyles } from './playerLayout';

export function VideoTitle({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { title, subtitle } = getVideoLabels(usePlayerState((state) => state.video));
  const isDownloaded = usePlayerState((state) => state.isDownloaded);
  const details = joinDetails([subtitle, isDownloaded && 'Downloaded']);
  return (
    <View style={[overlayStyles.untouchable, style]}>
      <OverlayText role="heading" variant="heading">
        {title}
      </OverlayText>
      {details !== '' && (
        <OverlayText variant="detail" style={overlayStyles.secondaryText}>
          {details}
        </OverlayText>
      )}
    </View>
  );
}
