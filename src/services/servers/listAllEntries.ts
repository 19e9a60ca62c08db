import type { ListPageRequest, SmbClient, SmbEntry, SmbLocation } from '../../platform/smb';

/** Reads every page of `directory`, from `cursor` on if it is set. */
export async function listAllEntries(
  smb: SmbClient,
  directory: SmbLocation,
  { cursor, ...options }: ListPageRequest = {},
): Promise<SmbEntry[]> {
  const entries: SmbEntry[] = [];
  do {
    const page = await smb.list(directory, { ...options, cursor });
    entries.push(...page.entries);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return entries;
}
