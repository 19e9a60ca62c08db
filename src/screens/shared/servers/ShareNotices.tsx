import { useState, type ReactElement } from 'react';
import type { Share } from '../../../db/schema/servers';
import { getErrorText } from '../../../lib/errors/errorText';
import { formatCount } from '../../../lib/format/units';
import { useConfirmEmptyShare, useCrawlAllShares, useLastCrawlResult } from '../../../state/crawl';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { SkippedDirectoriesSheet } from './SkippedDirectoriesSheet';

function EmptyShareNotice({ share }: { share: Share }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const confirmation = useConfirmEmptyShare();
  return (
    <>
      <Notice
        icon="warning-outline"
        tone="accent"
        title={`${share.name} looks empty`}
        message="Its disk may not be mounted, so your library was kept."
        action={{ label: 'Remove', onPress: () => setIsDialogOpen(true) }}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={`Remove everything from ${share.name}?`}
        message="Its items leave the library. Watch progress and downloads are kept, and nothing changes on the server."
        confirmLabel="Remove from library"
        cancelLabel="Keep"
        isDestructive
        onConfirm={() => confirmation.mutate(share.id)}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

function SkippedDirectoriesNotice({ share }: { share: Share }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const failures = useLastCrawlResult(share.id).data?.failedDirectories ?? [];
  if (failures.length === 0) return null;
  return (
    <>
      <Notice
        icon="folder-open-outline"
        title={`${formatCount(failures.length, 'folder')} skipped in ${share.name}`}
        action={{ label: 'Details', onPress: () => setIsSheetOpen(true) }}
      />
      <SkippedDirectoriesSheet
        share={share}
        failures={failures}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** What went wrong in the last crawl of a share, if anything. */
export function ShareNotices({ share }: { share: Share }): ReactElement {
  const crawl = useCrawlAllShares();
  if (share.crawlState !== 'error' || share.crawlError === null)
    return <SkippedDirectoriesNotice share={share} />;
  if (share.crawlError === 'emptyShare') return <EmptyShareNotice share={share} />;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={`${share.name} could not be indexed`}
      message={`${getErrorText(share.crawlError).title}. Your library was kept.`}
      action={{ label: 'Retry', onPress: () => crawl.mutate() }}
    />
  );
}
