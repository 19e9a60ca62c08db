import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRowLabels } from '../../lib/downloads/rowLabels';
import { getDownloadErrorText } from '../../lib/downloads/statusText';
import type { Download } from '../../lib/downloads/types';
import { joinDetails } from '../../lib/format/units';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { GUTTER, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { Still } from '../shared/artwork/Still';
import { useDownloadActions } from '../shared/download/useDownloadActions';
import { rowStyles } from '../shared/items/rowStyles';
import { DownloadPie } from './DownloadPie';

const THUMBNAIL_HEIGHT = 48;
const WIDE_THUMBNAIL_WIDTH = 80;
/** Below this width, in points divided by the font scale, the thumbnail is square. */
const MIN_WIDE_ROW_WIDTH = 360;

interface DownloadRowProps {
  download: Download;
  isWatched: boolean;
  hasDivider: boolean;
  onOpenActions(download: Download): void;
}

/** A complete download plays on a press; any other opens its actions. */
export const DownloadRow = memo(function DownloadRow({
  download,
  isWatched,
  hasDivider,
  onOpenActions,
}: DownloadRowProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { video, status } = download;
  const [mainAction] = useDownloadActions(video);
  const { title, subtitle, statusText } = getRowLabels(download, isWatched);
  const name = joinDetails([title, subtitle]);
  const isDone = status === 'done';
  const hasFailed = status === 'failed';
  const thumbnailWidth =
    width / fontScale < MIN_WIDE_ROW_WIDTH ? THUMBNAIL_HEIGHT : WIDE_THUMBNAIL_WIDTH;
  const textInset = GUTTER + thumbnailWidth + spacing.md;
  const openActions = (): void => onOpenActions(download);

  return (
    <View>
      {hasDivider && <Divider inset={textInset} />}
      <View style={rowStyles.row}>
        <Touchable
          label={`${name}, ${statusText}`}
          accessibilityHint={isDone ? 'Plays it' : undefined}
          onPress={isDone ? () => navigation.navigate('Player', { video }) : openActions}
          onLongPress={openActions}
          style={rowStyles.main}
        >
          <Still
            subject={{ video }}
            width={thumbnailWidth}
            height={THUMBNAIL_HEIGHT}
            radius={radii.sm}
          >
            {!isDone && <DownloadPie download={download} side={THUMBNAIL_HEIGHT} />}
          </Still>
          <View style={rowStyles.text}>
            <Text variant="label" numberOfLines={subtitle === '' ? 2 : 1}>
              {title}
            </Text>
            {subtitle !== '' && (
              <Text variant="detail" color="secondaryText" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
            <Text
              variant="detail"
              color={hasFailed ? 'danger' : 'secondaryText'}
              weight={hasFailed ? 'semibold' : undefined}
              hasTabularDigits
            >
              {statusText}
            </Text>
          </View>
        </Touchable>
        {!isDone && !hasFailed && mainAction?.icon && (
          <IconButton
            icon={mainAction.icon}
            label={`${mainAction.label} ${name}`}
            onPress={mainAction.onPress}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          color="secondaryText"
          label={`Options for ${name}`}
          onPress={openActions}
        />
      </View>
      {hasFailed && mainAction && (
        <View style={[styles.recovery, { paddingLeft: textInset }]}>
          <Text variant="detail" color="secondaryText" style={styles.hint}>
            {getDownloadErrorText(download.error).hint}
          </Text>
          <Button
            label={mainAction.label}
            variant="secondary"
            isCompact
            onPress={mainAction.onPress}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  recovery: {
    paddingRight: GUTTER,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
