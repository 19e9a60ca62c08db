import { groupDownloads, summarizeDownloads, type DownloadGroup } from '../../lib/downloads/groups';
import { getCurrentDownload } from '../../lib/downloads/progress';
import type { Download } from '../../lib/downloads/types';

export type ListItem = { key: string } & (
  | { type: 'passwordNotice'; download: Download }
  | { type: 'activeCard'; download: Download }
  | { type: 'queueHeader'; summary: string }
  | { type: 'groupHeader'; group: DownloadGroup }
  | { type: 'row'; download: Download; hasDivider: boolean }
);

function createRows(downloads: Download[]): ListItem[] {
  return downloads.map((download, index) => ({
    type: 'row',
    key: `row ${download.id}`,
    download,
    hasDivider: index > 0,
  }));
}

/** A notice for each rejected login, the active download, the rest of the queue, then the complete downloads in their groups. */
export function createListItems(downloads: Download[]): ListItem[] {
  const current = getCurrentDownload(downloads);
  const queued = downloads.filter((download) => download !== current && download.status !== 'done');
  const blockedDownloadsByServer = new Map(
    queued
      .filter(({ status }) => status === 'needsPassword')
      .map((download) => [download.serverId, download]),
  );
  const items = [...blockedDownloadsByServer].map(([serverId, download]): ListItem => ({
    type: 'passwordNotice',
    key: `server ${serverId}`,
    download,
  }));
  if (current) items.push({ type: 'activeCard', key: 'activeCard', download: current });
  if (queued.length > 0) {
    items.push(
      { type: 'queueHeader', key: 'queueHeader', summary: summarizeDownloads(queued, 'video') },
      ...createRows(queued),
    );
  }
  for (const group of groupDownloads(downloads.filter(({ status }) => status === 'done'))) {
    items.push({ type: 'groupHeader', key: group.key, group }, ...createRows(group.downloads));
  }
  return items;
}
