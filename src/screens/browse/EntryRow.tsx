import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BrowseEntry } from '../../lib/browse/entries';
import { formatDate } from '../../lib/format/dates';
import { formatBytes, joinDetails } from '../../lib/format/units';
import { getFileKind } from '../../lib/media/fileKind';
import type { DirectoryRule, FileKind } from '../../lib/media/types';
import { Divider } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useColorSchemeName } from '../../ui/theme';
import { GUTTER, spacing, TOUCH_TARGET_SIZE, type ColorScheme } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { RULE_APPEARANCE } from '../shared/servers/ruleAppearance';

const ICON_TILE_SIZE = 38;
const ICON_TILE_RADIUS = 10;
const TINT_ALPHA = '24';

const NEUTRAL_TINT = { dark: '#A1A1AA', light: '#52525B' };
const PHOTO_APPEARANCE = { icon: 'image', tint: { dark: '#5EE0B0', light: '#0F766E' } } as const;

const KIND_APPEARANCE: Record<
  FileKind | 'directory',
  { icon: IconName; tint: Record<ColorScheme, string> }
> = {
  directory: { icon: 'folder', tint: { dark: '#FFB454', light: '#B86E00' } },
  video: { icon: 'film', tint: { dark: '#8AB4FF', light: '#1D4ED8' } },
  photo: PHOTO_APPEARANCE,
  image: PHOTO_APPEARANCE,
  subtitle: { icon: 'chatbox-ellipses', tint: NEUTRAL_TINT },
  other: { icon: 'document', tint: NEUTRAL_TINT },
};

interface EntryRowProps {
  entry: BrowseEntry;
  /** The correction that was made on this directory itself. */
  rule: DirectoryRule | undefined;
  onOpen(entry: BrowseEntry): void;
  /** Absent when the entry has no actions. */
  onShowActions?(entry: BrowseEntry): void;
}

export function EntryRow({ entry, rule, onOpen, onShowActions }: EntryRowProps): ReactElement {
  const kind = entry.isDir ? 'directory' : getFileKind(entry.name);
  const canOpen = kind !== 'subtitle' && kind !== 'other';
  const tint = KIND_APPEARANCE[kind].tint[useColorSchemeName()];
  const details = joinDetails([
    rule && RULE_APPEARANCE[rule].status,
    !entry.isDir && formatBytes(entry.size),
    formatDate(entry.modifiedAt),
  ]);
  const content = (
    <>
      <View style={[styles.iconTile, { backgroundColor: `${tint}${TINT_ALPHA}` }]}>
        <Icon name={KIND_APPEARANCE[kind].icon} size={19} style={{ color: tint }} />
      </View>
      <View style={styles.text}>
        <Text
          weight={entry.isDir ? 'semibold' : 'medium'}
          color={canOpen ? 'text' : 'secondaryText'}
          numberOfLines={2}
        >
          {entry.name}
        </Text>
        <Text variant="detail" color={rule ? 'accentText' : 'secondaryText'}>
          {details}
        </Text>
      </View>
      {entry.isDir && (
        <Icon name="chevron-forward" size={17} color="secondaryText" style={styles.chevron} />
      )}
    </>
  );
  return (
    <>
      <View style={styles.row}>
        {canOpen ? (
          <Touchable
            label={entry.isDir ? `${entry.name}, folder` : entry.name}
            accessibilityHint={details}
            onPress={() => onOpen(entry)}
            onLongPress={onShowActions && (() => onShowActions(entry))}
            style={styles.main}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.main}>
            {content}
          </View>
        )}
        {onShowActions && !entry.isDir && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Actions for ${entry.name}`}
            color="secondaryText"
            onPress={() => onShowActions(entry)}
          />
        )}
      </View>
      <Divider inset={GUTTER + ICON_TILE_SIZE + spacing.md} />
    </>
  );
}

const SKELETON_NAME_WIDTHS = ['58%', '74%', '42%', '66%', '50%', '70%', '38%', '62%'] as const;

export function EntrySkeletons(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {SKELETON_NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.main}>
            <Skeleton width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} radius={ICON_TILE_RADIUS} />
            <View style={[styles.text, styles.skeletonText]}>
              <Skeleton width={width} height={13} />
              <Skeleton width="26%" height={11} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm, flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 58,
    paddingLeft: GUTTER,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: ICON_TILE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  skeletonText: { gap: spacing.sm },
  chevron: { width: TOUCH_TARGET_SIZE, textAlign: 'center' },
});
