import type { LibrarySection } from '../../lib/library/types';
import { useItemCount } from '../../state/library';
import { useHasPhotos } from '../../state/photoTimeline';
import { useServers } from '../../state/servers';
import type { LibraryTab } from './sections';

function useIsSectionEmpty(section: LibrarySection): boolean {
  return useItemCount({ section, filter: 'all' }).data === 0;
}

/** The first tab with any item, so that a library without movies does not open on an empty tab. */
export function useDefaultTab(): LibraryTab {
  const { data: servers = [] } = useServers();
  // During a first crawl the sections fill in any order.
  const isIndexed = servers.some(({ shares }) =>
    shares.some(({ lastCrawlAt }) => lastCrawlAt !== null),
  );
  const hasNoMovies = useIsSectionEmpty('movies');
  const hasNoShows = useIsSectionEmpty('shows');
  const hasNoHomeVideos = useIsSectionEmpty('homeVideos');
  const hasPhotos = useHasPhotos(isIndexed && hasNoMovies && hasNoShows && hasNoHomeVideos);

  if (!isIndexed || !hasNoMovies) return 'movies';
  if (!hasNoShows) return 'shows';
  if (!hasNoHomeVideos) return 'homeVideos';
  return hasPhotos ? 'photos' : 'movies';
}
