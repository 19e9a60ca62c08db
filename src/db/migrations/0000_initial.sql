CREATE TABLE `crawl_run` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`shareId` integer NOT NULL,
	`generation` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`finishedAt` integer,
	`added` integer NOT NULL,
	`changed` integer NOT NULL,
	`removed` integer NOT NULL,
	`failedDirectories` text NOT NULL,
	`aliasPaths` text NOT NULL,
	FOREIGN KEY (`shareId`) REFERENCES `share`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `crawl_run_generation` ON `crawl_run` (`shareId`,`generation`);--> statement-breakpoint
CREATE TABLE `directory_rule` (
	`shareId` integer NOT NULL,
	`path` text NOT NULL,
	`rule` text NOT NULL,
	PRIMARY KEY(`shareId`, `path`)
);
--> statement-breakpoint
CREATE TABLE `download` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`contentKey` text NOT NULL,
	`video` text NOT NULL,
	`source` text NOT NULL,
	`serverId` integer NOT NULL,
	`state` text NOT NULL,
	`priority` integer DEFAULT 0 NOT NULL,
	`bytesDone` integer NOT NULL,
	`bytesTotal` integer NOT NULL,
	`localPath` text NOT NULL,
	`subtitles` text,
	`isArtworkPinned` integer DEFAULT false NOT NULL,
	`error` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `download_contentKey_unique` ON `download` (`contentKey`);--> statement-breakpoint
CREATE TABLE `file_entry` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`shareId` integer NOT NULL,
	`path` text GENERATED ALWAYS AS (iif(parentPath = '', name, parentPath || '/' || name)) VIRTUAL NOT NULL,
	`parentPath` text NOT NULL,
	`name` text NOT NULL,
	`isDir` integer NOT NULL,
	`size` integer NOT NULL,
	`modifiedAt` integer NOT NULL,
	`kind` text NOT NULL,
	`contentHash` text GENERATED ALWAYS AS (size || '/' || modifiedAt || '/' || path) VIRTUAL NOT NULL,
	`seenInCrawl` integer NOT NULL,
	`addedInCrawl` integer DEFAULT 0 NOT NULL,
	`sliceHash` integer DEFAULT 0 NOT NULL,
	`classifierKey` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`shareId`) REFERENCES `share`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `file_entry_location` ON `file_entry` (`shareId`,`parentPath`,`name`);--> statement-breakpoint
CREATE INDEX `file_entry_slice` ON `file_entry` (`sliceHash`);--> statement-breakpoint
CREATE TABLE `media_item` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`fileId` integer,
	`contentKey` text NOT NULL,
	`isPrimary` integer NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`year` integer,
	`titleKey` text DEFAULT '' NOT NULL,
	`showId` integer,
	`showTitle` text,
	`showYear` integer,
	`showArtworkPath` text,
	`showBackdropPath` text,
	`season` integer,
	`episode` integer,
	`endEpisode` integer,
	`airDate` text,
	`part` integer,
	`durationSec` real,
	`width` integer,
	`height` integer,
	`artworkPath` text,
	`backdropPath` text,
	`sortTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`addedAt` integer NOT NULL,
	FOREIGN KEY (`fileId`) REFERENCES `file_entry`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `media_item_file` ON `media_item` (`fileId`);--> statement-breakpoint
CREATE INDEX `media_item_content_key` ON `media_item` (`contentKey`);--> statement-breakpoint
CREATE INDEX `media_item_show` ON `media_item` (`showId`,`season`,`episode`);--> statement-breakpoint
CREATE INDEX `media_item_title` ON `media_item` (`type`,`isPrimary`,`sortTitle`,`searchText`);--> statement-breakpoint
CREATE INDEX `media_item_added` ON `media_item` (`type`,`isPrimary`,`addedAt`);--> statement-breakpoint
CREATE INDEX `media_item_show_title` ON `media_item` (`titleKey`,`showYear`) WHERE showTitle IS NOT NULL;--> statement-breakpoint
CREATE TABLE `show` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`showKey` text NOT NULL,
	`title` text NOT NULL,
	`year` integer,
	`artworkShareId` integer,
	`artworkPath` text,
	`backdropPath` text,
	`seasonCount` integer NOT NULL,
	`episodeCount` integer NOT NULL,
	`sortTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`addedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `show_showKey_unique` ON `show` (`showKey`);--> statement-breakpoint
CREATE TABLE `photo` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`fileId` integer NOT NULL,
	`rawName` text,
	`liveClipName` text,
	`sortTime` integer NOT NULL,
	`searchText` text NOT NULL,
	`metadataState` text DEFAULT 'pending' NOT NULL,
	`takenAt` text,
	`width` integer,
	`height` integer,
	`orientation` integer,
	`cameraMake` text,
	`cameraModel` text,
	`lens` text,
	`aperture` real,
	`shutter` text,
	`iso` integer,
	`lat` real,
	`lon` real,
	FOREIGN KEY (`fileId`) REFERENCES `file_entry`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photo_fileId_unique` ON `photo` (`fileId`);--> statement-breakpoint
CREATE INDEX `photo_sort_time` ON `photo` (`sortTime`);--> statement-breakpoint
CREATE INDEX `photo_search` ON `photo` (`sortTime`,`searchText`);--> statement-breakpoint
CREATE INDEX `photo_pending` ON `photo` (`sortTime`) WHERE metadataState = 'pending';--> statement-breakpoint
CREATE TABLE `playback_state` (
	`contentKey` text PRIMARY KEY NOT NULL,
	`positionSec` real NOT NULL,
	`durationSec` real NOT NULL,
	`finished` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`isSynced` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `playback_state_updated_at` ON `playback_state` (`updatedAt`);--> statement-breakpoint
CREATE TABLE `server` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`displayName` text NOT NULL,
	`host` text NOT NULL,
	`port` integer DEFAULT 445 NOT NULL,
	`discoveredVia` text NOT NULL,
	`serviceName` text,
	`username` text,
	`isGuest` integer NOT NULL,
	`domain` text,
	`credentialRef` text NOT NULL,
	`lastSeenAt` integer,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `share` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`serverId` integer NOT NULL,
	`name` text NOT NULL,
	`selected` integer NOT NULL,
	`encrypted` integer DEFAULT false NOT NULL,
	`lastCrawlAt` integer,
	`crawlState` text DEFAULT 'idle' NOT NULL,
	`crawlError` text,
	FOREIGN KEY (`serverId`) REFERENCES `server`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `share_server_name` ON `share` (`serverId`,`name`);--> statement-breakpoint
CREATE TABLE `sync_pairing` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`serverUrl` text NOT NULL,
	`cursor` integer NOT NULL,
	`lastSyncAt` integer
);
--> statement-breakpoint
CREATE TABLE `pinned_artwork` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`downloadId` integer NOT NULL,
	`showKey` text,
	`shape` text NOT NULL,
	`origin` text NOT NULL,
	`hasBlurredCopy` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pinned_artwork_download` ON `pinned_artwork` (`downloadId`);--> statement-breakpoint
CREATE TABLE `thumbnail` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`key` text NOT NULL,
	`state` text NOT NULL,
	`byteCount` integer DEFAULT 0 NOT NULL,
	`width` integer DEFAULT 0 NOT NULL,
	`height` integer DEFAULT 0 NOT NULL,
	`durationSec` real,
	`lastUsedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `thumbnail_key_unique` ON `thumbnail` (`key`);--> statement-breakpoint
CREATE INDEX `thumbnail_last_used_at` ON `thumbnail` (`lastUsedAt`,`byteCount`);