const IMAGE_RETENTION_MS = 30_000;

/**
 * Options for queries that resolve to a file in the thumbnail cache. A result is kept only
 * briefly, because the file can be evicted, and a missing image is requested again on each mount.
 */
export const IMAGE_QUERY_OPTIONS = {
  gcTime: IMAGE_RETENTION_MS,
  staleTime: ({ state }: { state: { data: unknown } }): number =>
    state.data ? IMAGE_RETENTION_MS : 0,
};
