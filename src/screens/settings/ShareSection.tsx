import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Share } from '../../db/schema/servers';
import { formatTimeAgo } from '../../lib/format/dates';
import { formatCount, joinDetails } from '../../lib/format/units';
import type { CrawlResult } from '../../services/crawl/crawlService';
import {
  useCrawlProgress,
  useDirectoryRules,
  useLastCrawlResult,
  useSetDirectoryRule,
} from '../../state/crawl';
import { Section } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/tokens';
import { RULE_APPEARANCE } from '../shared/servers/ruleAppearance';
import { ShareNotices } from '../shared/servers/ShareNotices';

function formatChanges({ added, changed, removed }: CrawlResult): string {
  const changes = Object.entries({ added, changed, removed }).map(
    ([verb, count]) => count > 0 && `${formatCount(count, 'file')} ${verb}`,
  );
  return joinDetails(changes) || 'Nothing had changed';
}

function CrawlStatusRow({ share }: { share: Share }): ReactElement {
  const progress = useCrawlProgress().find(({ shareId }) => shareId === share.id);
  const { data: result } = useLastCrawlResult(share.id);
  if (progress)
    return (
      <ListRow
        icon="sync-outline"
        tone="accent"
        title="Indexing…"
        hint={`${formatCount(progress.fileCount, 'file')} so far`}
      />
    );
  if (share.lastCrawlAt === null) return <ListRow icon="time-outline" title="Not indexed yet" />;
  return (
    <ListRow
      icon="checkmark-circle-outline"
      title={`Indexed ${formatTimeAgo(share.lastCrawlAt)}`}
      hint={result?.finishedAt ? formatChanges(result) : undefined}
    />
  );
}

/** The last crawl of a share, and the user's corrections on it. */
export function ShareSection({ share }: { share: Share }): ReactElement {
  const rules = useDirectoryRules().data?.filter(({ shareId }) => shareId === share.id) ?? [];
  const ruleChange = useSetDirectoryRule();
  return (
    <View style={styles.group}>
      <Section title={joinDetails([share.name, share.encrypted && 'Encrypted'])}>
        <CrawlStatusRow share={share} />
        {rules.map(({ shareId, path, rule }) => (
          <ListRow
            key={path}
            icon={RULE_APPEARANCE[rule].icon}
            title={path || share.name}
            hint={RULE_APPEARANCE[rule].status}
            trailing={
              <IconButton
                icon="close"
                color="secondaryText"
                label={`Undo the correction of ${path || share.name}`}
                onPress={() => ruleChange.mutate({ directory: { shareId, path }, rule: null })}
              />
            }
          />
        ))}
      </Section>
      <ShareNotices share={share} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
