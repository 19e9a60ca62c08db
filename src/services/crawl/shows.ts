import type { Queryable } from '../../db/database';
import {
  assignEpisodesToShows,
  deleteEmptyShows,
  hasRepeatedEpisodes,
  selectShowSpellings,
  updateShowSummaries,
  upsertShows,
  type ShowRow,
  type ShowSpelling,
} from '../../db/queries/showWrites';
import { createShowKey } from '../../lib/classification/contentKey';
import { createSortKey, normalizeSearchText } from '../../lib/text/normalize';

/** How many shows `refreshShows` handles within a short task. */
export const SHOW_CHUNK_SIZE = 20;

/** Prefers mixed case, then the spelling that kept its punctuation and article. */
function compareTitles(first: string, second: string): number {
  const isSingleCase = (title: string): number =>
    Number(title === title.toLowerCase() || title === title.toUpperCase());
  return (
    isSingleCase(first) - isSingleCase(second) ||
    second.length - first.length ||
    (first < second ? -1 : 1)
  );
}

/**
 * Episodes that name no year join the only show of that title that has one, unless both have an
 * episode with the same number, as an original and its remake do.
 */
async function findDefaultYear(
  database: Queryable,
  titleKey: string,
  spellings: ShowSpelling[],
): Promise<number | null> {
  const years = new Set(spellings.map(({ year }) => year));
  if (years.size !== 2 || !years.delete(null) || (await hasRepeatedEpisodes(database, titleKey)))
    return null;
  return [...years][0] ?? null;
}

function createShowRow(showKey: string, title: string, year: number | null): ShowRow {
  const searchText = normalizeSearchText(`${title} ${year ?? ''}`);
  return {
    showKey,
    title,
    year,
    sortTitle: createSortKey(title),
    searchText,
    seasonCount: 0,
    episodeCount: 0,
    addedAt: 0,
  };
}

/** Derives the shows of `titleKeys` from their episodes, and deletes those that have none. */
export async function refreshShows(database: Queryable, titleKeys: string[]): Promise<void> {
  const allSpellings = await selectShowSpellings(database, titleKeys);
  allSpellings.sort((first, second) => compareTitles(first.title, second.title));
  const rows = new Map<string, ShowRow>();
  const assignments: [string, number | null, string][] = [];
  for (const titleKey of new Set(titleKeys)) {
    const spellings = allSpellings.filter((spelling) => spelling.titleKey === titleKey);
    const defaultYear = await findDefaultYear(database, titleKey, spellings);
    for (const { title, year } of spellings) {
      const showKey = createShowKey(titleKey, year ?? defaultYear);
      if (!rows.has(showKey)) rows.set(showKey, createShowRow(showKey, title, year ?? defaultYear));
      assignments.push([titleKey, year, showKey]);
    }
  }
  await upsertShows(database, [...rows.values()]);
  await assignEpisodesToShows(database, assignments);
  await updateShowSummaries(database, [...rows.keys()]);
  await deleteEmptyShows(database, titleKeys);
}
