import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Share } from '../../../db/schema/servers';
import { getErrorText } from '../../../lib/errors/errorText';
import { formatCount } from '../../../lib/format/units';
import type { CrawlResult } from '../../../services/crawl/crawlService';
import { useSetDirectoryRule } from '../../../state/crawl';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import type { OverlayProps } from '../../../ui/Overlay';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

type Failure = CrawlResult['failedDirectories'][number];

/** The sheet is not virtualised. */
const MAX_ROW_COUNT = 50;

function formatReason(reason: Failure['reason']): string {
  if (reason === 'tooDeep') return 'Nested too deeply';
  if (reason === 'pathTooLong') return 'The path is too long';
  return reason === 'refused' ? 'This account may not read it' : getErrorText(reason).title;
}

interface SkippedDirectoriesSheetProps extends OverlayProps {
  share: Share;
  failures: Failure[];
}

export function SkippedDirectoriesSheet({
  share,
  failures,
  ...overlayProps
}: SkippedDirectoriesSheetProps): ReactElement {
  const ruleChange = useSetDirectoryRule();
  function excludeDirectory(path: string): void {
    if (failures.length === 1) overlayProps.onClose();
    ruleChange.mutate({ directory: { shareId: share.id, path }, rule: 'excluded' });
  }
  return (
    <Sheet
      {...overlayProps}
      title="Skipped folders"
      subtitle={`The rest of ${share.name} is up to date. Exclude a folder to stop this notice.`}
    >
      {failures.slice(0, MAX_ROW_COUNT).map(({ path, reason }) => (
        <Fragment key={path}>
          <Divider />
          <View style={styles.row}>
            <View style={styles.text}>
              <Text weight="medium" numberOfLines={3} ellipsizeMode="head">
                {path}
              </Text>
              <Text variant="detail" color="secondaryText">
                {formatReason(reason)}
              </Text>
            </View>
            <Button
              label="Exclude"
              variant="secondary"
              isCompact
              onPress={() => excludeDirectory(path)}
            />
          </View>
        </Fragment>
      ))}
      {failures.length > MAX_ROW_COUNT && (
        <Text color="secondaryText">
          And {formatCount(failures.length - MAX_ROW_COUNT, 'other folder')}.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
