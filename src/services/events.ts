import type { Emitter } from 'mitt';

// mitt's constraint accepts a type alias but not an interface.
export type AppEvents = {
  /** A server or share row changed, including its status or crawl state. */
  serversChanged: undefined;
  /** A server that was offline, or whose login had failed, answered again. */
  serverRecovered: { serverId: number };
  /** Shares were added, removed, selected or deselected. The crawl service updates the index. */
  shareSelectionChanged: undefined;
  /** Files, media items, shows or photos were written. Frequent during a crawl. */
  indexChanged: undefined;
  /** Videos were renamed or reclassified. Their stored user data has moved already. */
  contentKeysChanged: { newKeysByOldKey: ReadonlyMap<string, string> };
  crawlFinished: { shareId: number };
  /** The duration and dimensions of a media item became known. */
  videoInfoChanged: undefined;
  photoMetadataChanged: undefined;
  thumbnailsCleared: undefined;
  playbackStateChanged: { origin: 'local' | 'sync' };
  /** The player opened or closed. Background work yields while it is open. */
  playerActivityChanged: { isActive: boolean };
  /** A download was added or removed, or changed state. Not emitted for byte progress. */
  downloadsChanged: undefined;
  syncChanged: undefined;
  preferencesChanged: undefined;
};

export type EventBus = Emitter<AppEvents>;
