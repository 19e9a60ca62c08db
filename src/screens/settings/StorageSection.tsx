import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatBytes } from '../../lib/format/units';
import { useClearCache, useStorageUsage, type StorageUsage } from '../../state/storage';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/Toast';

export function StorageSection(): ReactElement {
  const { data: usage } = useStorageUsage(useIsFocused());
  const cacheClearing = useClearCache();
  const formatUsage = (key: keyof StorageUsage): string => (usage ? formatBytes(usage[key]) : '');
  return (
    <Section
      title="Storage"
      footer="Everything here stays on this device and is left out of cloud backups."
    >
      <ListRow
        icon="arrow-down-circle-outline"
        title="Downloads"
        value={formatUsage('downloadBytes')}
      />
      <ListRow icon="images-outline" title="Thumbnails" value={formatUsage('thumbnailBytes')} />
      <ListRow icon="list-outline" title="Library index" value={formatUsage('indexBytes')} />
      <ListRow
        icon="sparkles-outline"
        tone="accent"
        title="Clear cache"
        hint="Thumbnails are made again when needed. Downloads are kept."
        isDisabled={cacheClearing.isPending}
        onPress={() =>
          cacheClearing.mutate(undefined, { onSuccess: () => showToast('Cache cleared') })
        }
      />
    </Section>
  );
}
