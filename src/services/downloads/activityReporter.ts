import { getActivityContent } from '../../lib/downloads/activityContent';
import { isScheduled } from '../../lib/downloads/progress';
import type { ServiceContext } from '../context';
import type { QueueRunner } from './queueRunner';
import type { SnapshotPublisher } from './snapshotPublisher';

const UPDATE_INTERVAL_MS = 1000;

/**
 * Mirrors the queue in the system's activity, at most once a second, and dismisses the activity as
 * soon as the queue has no work. Returns the function that stops it.
 */
export function startActivityReporter(
  { adapters }: ServiceContext,
  runner: QueueRunner,
  publisher: SnapshotPublisher,
): () => void {
  const { downloadActivity, downloader, lifecycle, logError } = adapters;
  /** The downloads that have been scheduled since the activity started. */
  const batchIds = new Set<number>();
  let shownContentJson: string | undefined;
  let intervalController: AbortController | null = null;

  function handleFailure(error: unknown): void {
    logError('Updating the download activity failed', error);
  }

  function dismissActivity(): void {
    batchIds.clear();
    intervalController?.abort();
    intervalController = null;
    downloadActivity.dismiss().catch(handleFailure);
  }

  function startInterval(): void {
    const controller = new AbortController();
    const endInterval = (): void => {
      if (controller.signal.aborted) return;
      intervalController = null;
      reportQueue();
    };
    intervalController = controller;
    downloader.waitForDelay(UPDATE_INTERVAL_MS, controller.signal).then(endInterval, endInterval);
  }

  function reportQueue(): void {
    const { snapshot } = publisher;
    for (const download of snapshot.downloads) if (isScheduled(download)) batchIds.add(download.id);
    const content = getActivityContent(snapshot, batchIds, runner.queue.hold === 'suspended');
    const contentJson = JSON.stringify(content);
    if (contentJson === shownContentJson || (content !== null && intervalController !== null))
      return;
    shownContentJson = contentJson;
    if (content === null) return dismissActivity();
    downloadActivity.showContent(content).catch(handleFailure);
    startInterval();
  }

  const unsubscribers = [
    publisher.subscribe(reportQueue),
    // Only a foreground app may start background work, so unchanged content is sent again.
    lifecycle.subscribe(() => {
      if (batchIds.size > 0) shownContentJson = undefined;
      reportQueue();
    }),
  ];
  reportQueue();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    dismissActivity();
  };
}
