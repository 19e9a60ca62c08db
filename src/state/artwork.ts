import { useQuery } from '@tanstack/react-query';
import type { Artwork, ArtworkShape, ArtworkSubject } from '../services/artwork/artworkService';
import { IMAGE_QUERY_OPTIONS } from './imageQueries';
import { useServices } from './services';

function getSubjectKey(subject: ArtworkSubject): unknown[] {
  return 'video' in subject
    ? ['video', subject.video.contentKey, subject.video.file]
    : ['show', subject.showKey];
}

/** Null while it loads and when there is none. Unmounting or a new subject cancels the work. */
export function useArtwork(subject: ArtworkSubject, shape: ArtworkShape): Artwork | null {
  const { artwork } = useServices();
  const { data } = useQuery({
    queryKey: ['artwork', shape, ...getSubjectKey(subject)],
    queryFn: ({ signal }) => artwork.getArtwork(subject, shape, signal),
    meta: { invalidatedBy: ['thumbnailsCleared', 'serverRecovered', 'crawlFinished'] },
    ...IMAGE_QUERY_OPTIONS,
  });
  return data ?? null;
}
