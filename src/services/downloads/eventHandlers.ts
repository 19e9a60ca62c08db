import { getCurrentDownload, isScheduled } from '../../lib/downloads/progress';
import type { DownloadActivityEvent } from '../../platform/downloadActivity';
import type { DownloadContext, DownloadManager } from './downloadManager';

/** Connects the events of the app and of the notification to `manager`. Returns the function that disconnects them. */
export function subscribeToEvents(
  { adapters, events }: DownloadContext,
  manager: DownloadManager,
): () => void {
  function runCommand(command: () => void | Promise<void>): void {
    manager
      .runCommand(command)
      .catch((error: unknown) => adapters.logError('Updating the downloads failed', error));
  }

  /** A burst of events, as during a crawl, is coalesced into one queued command. */
  function createHandler(command: () => void | Promise<void>): () => void {
    let isWaiting = false;
    return () => {
      if (isWaiting) return;
      isWaiting = true;
      runCommand(() => {
        isWaiting = false;
        return command();
      });
    };
  }

  function handleActivityEvent(event: DownloadActivityEvent): void {
    const { downloads } = manager.publisher.snapshot;
    const current = getCurrentDownload(downloads);
    if (event === 'cancelRequested' && current)
      runCommand(() => manager.removeDownloads([current.id]));
    if (event === 'pauseRequested') {
      const ids = downloads.filter(isScheduled).map(({ id }) => id);
      void manager.runner.dispatch({ type: 'paused', ids });
    }
  }

  const pinMissingArtwork = createHandler(() => manager.pinner.pinMissingArtwork());
  const handlers = [
    ['serversChanged', createHandler(() => manager.refreshServers())],
    ['indexChanged', createHandler(() => manager.refreshVideos())],
    ['videoInfoChanged', createHandler(() => manager.saveDurations())],
    ['crawlFinished', createHandler(() => manager.retryMissingSources())],
    ['serverRecovered', pinMissingArtwork],
    ['downloadsChanged', pinMissingArtwork],
  ] as const;
  for (const [eventName, handler] of handlers) events.on(eventName, handler);
  const unsubscribeFromActivity = adapters.downloadActivity.subscribe(handleActivityEvent);
  const unsubscribeFromLifecycle = adapters.lifecycle.subscribe((isInForeground) => {
    if (isInForeground) pinMissingArtwork();
  });
  pinMissingArtwork();

  return () => {
    for (const [eventName, handler] of handlers) events.off(eventName, handler);
    unsubscribeFromActivity();
    unsubscribeFromLifecycle();
  };
}
