import {
  keepPreviousData,
  replaceEqualDeep,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getBytesDone, getUsedByteCount } from '../lib/downloads/progress';
import type { Download, QueueSnapshot, TransferProgress } from '../lib/downloads/types';
import type { DownloadService } from '../services/downloads/downloadService';
import { useAdapters, useServices } from './services';

interface QueueState extends QueueSnapshot {
  /** A download keeps its identity for as long as none of its fields changes. */
  downloadsByKey: Record<string, Download>;
  downloadedKeys: ReadonlySet<string>;
}

type DownloadCommand = (downloads: DownloadService) => Promise<void>;

const EMPTY_STATE: QueueState = {
  downloads: [],
  progress: null,
  downloadsByKey: {},
  downloadedKeys: new Set(),
};

const queueStores = new WeakMap<DownloadService, StoreApi<QueueState>>();

function applySnapshot(state: QueueState, { downloads, progress }: QueueSnapshot): QueueState {
  if (downloads === state.downloads) return { ...state, progress };
  const downloadsByKey = Object.fromEntries(
    downloads.map((download) => [download.video.contentKey, download]),
  );
  const doneKeys = downloads
    .filter(({ status }) => status === 'done')
    .map(({ video }) => video.contentKey);
  const hasSameKeys =
    doneKeys.length === state.downloadedKeys.size &&
    doneKeys.every((key) => state.downloadedKeys.has(key));
  return {
    downloads,
    progress,
    downloadsByKey: replaceEqualDeep(state.downloadsByKey, downloadsByKey),
    downloadedKeys: hasSameKeys ? state.downloadedKeys : new Set(doneKeys),
  };
}

function getQueueStore(service: DownloadService): StoreApi<QueueState> {
  const existingStore = queueStores.get(service);
  if (existingStore) return existingStore;
  const store = createStore(() => applySnapshot(EMPTY_STATE, service.getSnapshot()));
  service.subscribe(() => store.setState((state) => applySnapshot(state, service.getSnapshot())));
  queueStores.set(service, store);
  return store;
}

function useQueueState<Selected>(selector: (state: QueueState) => Selected): Selected {
  return useStore(getQueueStore(useServices().downloads), selector);
}

/** In queue order. Byte progress does not re-render the caller. */
export function useDownloads(): Download[] {
  return useQueueState(
    useShallow(({ downloads, downloadsByKey }) =>
      downloads.map((download) => downloadsByKey[download.video.contentKey] ?? download),
    ),
  );
}

/** Byte progress does not re-render the caller. */
export function useDownload(contentKey: string | undefined): Download | undefined {
  return useQueueState(({ downloadsByKey }) =>
    contentKey === undefined ? undefined : downloadsByKey[contentKey],
  );
}

/** Re-renders the caller with every progress event of `download`, and of no other. */
export function useDownloadProgress(
  download: Download,
): Pick<TransferProgress, 'bytesDone' | 'bytesPerSec'> {
  const progress = useQueueState((state) =>
    state.progress?.downloadId === download.id ? state.progress : null,
  );
  return {
    bytesDone: getBytesDone(download, progress),
    bytesPerSec: progress?.bytesPerSec ?? null,
  };
}

/** The `contentKey` of every complete download. */
export function useDownloadedKeys(): ReadonlySet<string> {
  return useQueueState((state) => state.downloadedKeys);
}

/** The number of downloads that are not complete. */
export function usePendingDownloadCount(): number {
  return useQueueState(({ downloads, downloadedKeys }) => downloads.length - downloadedKeys.size);
}

/** Re-renders the caller with every progress event. */
export function useDownloadedByteCount(): number {
  return useQueueState(getUsedByteCount);
}

/** `usedByteCount` is what the downloads occupied when `freeBytes` was measured. */
export function useDiskSpace(): UseQueryResult<{
  freeBytes: number;
  totalBytes: number;
  usedByteCount: number;
}> {
  const { files } = useAdapters();
  const { downloads } = useServices();
  return useQuery({
    queryKey: ['diskSpace'],
    queryFn: async () => ({
      ...(await files.getDiskSpace()),
      usedByteCount: getUsedByteCount(downloads.getSnapshot()),
    }),
    meta: { invalidatedBy: ['downloadsChanged', 'thumbnailsCleared'] },
    staleTime: 0,
  });
}

export function useWatchedKeys(contentKeys: string[]): ReadonlySet<string> {
  const { downloads } = useServices();
  const { data } = useQuery({
    queryKey: ['watchedKeys', contentKeys],
    queryFn: () => downloads.listWatchedKeys(contentKeys),
    meta: { invalidatedBy: ['playbackStateChanged'] },
    placeholderData: keepPreviousData,
  });
  return useMemo(() => new Set(data), [data]);
}

/** Runs a command of the download service; a failure shows a toast. */
export function useDownloadCommand(): UseMutationResult<void, Error, DownloadCommand> {
  const { downloads } = useServices();
  return useMutation({ mutationFn: (command: DownloadCommand) => command(downloads) });
}
