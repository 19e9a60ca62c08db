import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { VideoType } from '../../lib/media/types';
import { fileEntries } from './fileEntries';

/** Derived from the episodes in `mediaItems`. */
export const shows = sqliteTable('show', {
  id: integer().primaryKey({ autoIncrement: true }),
  showKey: text().notNull().unique(),
  title: text().notNull(),
  year: integer(),
  /** The share that holds `artworkPath` and `backdropPath`. */
  artworkShareId: integer(),
  artworkPath: text(),
  backdropPath: text(),
  seasonCount: integer().notNull(),
  episodeCount: integer().notNull(),
  sortTitle: text().notNull(),
  searchText: text().notNull(),
  /** The latest `addedAt` of its episodes. */
  addedAt: integer().notNull(),
});

export const mediaItems = sqliteTable(
  'media_item',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    /** Null when only the download is left. */
    fileId: integer().references(() => fileEntries.id, { onDelete: 'cascade' }),
    contentKey: text().notNull(),
    /** True for exactly one of the versions that share a `contentKey`. */
    isPrimary: integer({ mode: 'boolean' }).notNull(),
    type: text().$type<VideoType>().notNull(),
    title: text().notNull(),
    year: integer(),
    /** Equal for all spellings of the title; for an episode, of its show's title. */
    titleKey: text().notNull().default(''),
    showId: integer(),
    /** The show as this file names it, and the artwork of the show's directory. */
    showTitle: text(),
    showYear: integer(),
    showArtworkPath: text(),
    showBackdropPath: text(),
    season: integer(),
    episode: integer(),
    endEpisode: integer(),
    airDate: text(),
    part: integer(),
    durationSec: real(),
    width: integer(),
    height: integer(),
    /** Sidecar images on the file's share. For an episode, they are the season poster and the still. */
    artworkPath: text(),
    backdropPath: text(),
    sortTitle: text().notNull(),
    /** The normalised title and file name. */
    searchText: text().notNull(),
    addedAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('media_item_file').on(table.fileId),
    index('media_item_content_key').on(table.contentKey),
    index('media_item_show').on(table.showId, table.season, table.episode),
    index('media_item_title').on(table.type, table.isPrimary, table.sortTitle, table.searchText),
    index('media_item_added').on(table.type, table.isPrimary, table.addedAt),
    index('media_item_show_title')
      .on(table.titleKey, table.showYear)
      .where(sql`showTitle IS NOT NULL`),
  ],
);
