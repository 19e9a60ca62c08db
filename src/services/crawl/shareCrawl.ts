import { insertCrawlRun, selectLastCrawlRun, updateCrawlRun } from '../../db/queries/crawlRuns';
import { selectDirectoryPage } from '../../db/queries/directoryEntries';
import { selectDirectoryRules } from '../../db/queries/directoryRules';
import { countLibraryItems, markSubtreeSeen } from '../../db/queries/fileEntryWrites';
import { selectShare } from '../../db/queries/servers';
import type { CrawlRun } from '../../db/schema/crawlRuns';
import { isInSubtree } from '../../lib/crawl/scope';
import { getErrorCode, SmbError } from '../../lib/errors/smbError';
import type { SharePath } from '../../lib/media/types';
import { LIST_PAGE_SIZE, type ListPage, type SmbEntry } from '../../platform/smb';
import type { ServiceContext } from '../context';
import { refreshLibrary, removeSubtree, removeUnseenEntries } from './indexMaintenance';
import { IndexWriter } from './indexWriter';
import { createPlayerStartGate } from './playerStartGate';
import { TreeWalker, type WalkOptions, type WalkResult } from './treeWalker';

/** A share with this many items that lists no file is more likely unmounted than emptied. */
const MIN_PROTECTED_ITEM_COUNT = 10;
const MAX_ATTEMPT_COUNT = 10;

export class EmptyShareError extends Error {
  override readonly name = 'EmptyShareError';
}

interface CrawlRequest {
  root: SharePath;
  /** Whether the user has confirmed that an empty share's items may be removed. */
  acceptsEmptyShare: boolean;
  signal: AbortSignal;
  onPage(entries: SmbEntry[]): void;
}

/** Walks a tree into `writer`. What was listed before a failure is stored too. */
async function indexTree(
  { database }: ServiceContext,
  writer: IndexWriter,
  options: Omit<WalkOptions, 'shareName' | 'rules' | 'onSlice'>,
): Promise<WalkResult> {
  const { shareId } = options.root;
  const share = await selectShare(database, shareId);
  if (!share) throw new SmbError('notFound', `shareId ${shareId} is not saved`);
  const rules = new Map(
    (await selectDirectoryRules(database, shareId)).map(({ path, rule }) => [path, rule]),
  );
  try {
    return await new TreeWalker({
      ...options,
      shareName: share.name,
      rules,
      onSlice: (slice) => writer.addSlice(slice),
    }).walk();
  } finally {
    await writer.flush();
  }
}

/** Brings the index of `request.root` up to date. Nothing is removed unless the walk completes. */
async function runCrawl(context: ServiceContext, request: CrawlRequest): Promise<CrawlRun> {
  const { adapters, database, servers } = context;
  const { root, signal, onPage } = request;
  const { shareId } = root;
  const previousRun = await selectLastCrawlRun(database, shareId);
  const generation = (previousRun?.generation ?? 0) + 1;
  const run = await insertCrawlRun(database, {
    shareId,
    generation,
    aliasPaths: previousRun?.aliasPaths ?? [],
  });
  const isFirstCrawl = (await selectShare(database, shareId))?.lastCrawlAt === null;
  const writer = new IndexWriter(context, { shareId, generation, isFirstCrawl });
  const playerStartGate = createPlayerStartGate(context, signal);

  try {
    const { failedDirectories, aliasPaths, hasContent } = await indexTree(context, writer, {
      root,
      signal,
      onPage,
      knownAliasPaths: run.aliasPaths,
      emitsPreviews: generation === 1,
      listPage: (path, cursor) =>
        servers
          .runAtPath({ shareId, path }, (location) =>
            adapters.smb.list(location, { cursor, signal, priority: 'background' }),
          )
          .finally(playerStartGate.waitUntilOpen),
    });
    const isEmpty = !hasContent && failedDirectories.length === 0 && !request.acceptsEmptyShare;
    if (
      isEmpty &&
      (await countLibraryItems(database, root, MIN_PROTECTED_ITEM_COUNT)) ===
        MIN_PROTECTED_ITEM_COUNT
    ) {
      throw new EmptyShareError(`shareId ${shareId} is indexed but lists no file`);
    }
    for (const { path } of failedDirectories)
      await markSubtreeSeen(database, { shareId, path }, generation);

    run.removed = await removeUnseenEntries(context, root, generation);
    run.failedDirectories = failedDirectories.sort((first, second) =>
      first.path < second.path ? -1 : 1,
    );
    run.aliasPaths = aliasPaths;
    if (writer.hasWrittenRows || run.removed > 0 || previousRun?.finishedAt === null)
      await refreshLibrary(context);
    run.finishedAt = Date.now();
    return run;
  } catch (error) {
    if (writer.hasWrittenRows && !signal.aborted) await refreshLibrary(context);
    throw error;
  } finally {
    playerStartGate.dispose();
    run.added = writer.addedCount;
    run.changed = writer.changedCount;
    await updateCrawlRun(database, run);
  }
}

/** Crawls again when an edit or a move of the server has replaced the session that it was using. */
export async function runCrawlAcrossSessions(
  context: ServiceContext,
  request: CrawlRequest,
  attemptCount = 1,
): Promise<CrawlRun> {
  return runCrawl(context, request).catch((error: unknown) => {
    const wasSessionReplaced = getErrorCode(error) === 'cancelled' && !request.signal.aborted;
    if (!wasSessionReplaced || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return runCrawlAcrossSessions(context, request, attemptCount + 1);
  });
}

/** Applies the current corrections to the stored entries below `root`, without the server. */
export async function reindexStoredEntries(
  context: ServiceContext,
  root: SharePath,
  signal: AbortSignal,
): Promise<void> {
  const { database } = context;
  const { shareId } = root;
  const lastRun = await selectLastCrawlRun(database, shareId);
  if (!lastRun) return;

  const lastNames: string[] = [];
  async function listPage(path: string, cursor: number | undefined): Promise<ListPage> {
    const previousName = cursor === undefined ? '' : (lastNames[cursor] ?? '');
    const entries = await selectDirectoryPage(
      database,
      { shareId, path },
      previousName,
      LIST_PAGE_SIZE,
    );
    const lastEntry = entries[LIST_PAGE_SIZE - 1];
    return {
      entries,
      directoryId: null,
      nextCursor: lastEntry ? lastNames.push(lastEntry.name) - 1 : null,
    };
  }

  const exclusions = (await selectDirectoryRules(database, shareId)).filter(
    ({ rule }) => rule === 'excluded',
  );
  for (const directory of exclusions) await removeSubtree(context, directory);
  const failedDirectories = lastRun.failedDirectories.filter(
    ({ path }) => !exclusions.some((directory) => isInSubtree(path, directory.path)),
  );
  await updateCrawlRun(database, { ...lastRun, failedDirectories });

  const writer = new IndexWriter(context, {
    shareId,
    generation: lastRun.generation,
    isFirstCrawl: true,
  });
  await indexTree(context, writer, {
    root,
    signal,
    listPage,
    knownAliasPaths: [],
    emitsPreviews: false,
  });
  await refreshLibrary(context);
}
