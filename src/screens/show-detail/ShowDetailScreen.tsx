import { useState, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../lib/format/units';
import { formatEpisodeNumber, formatSeason } from '../../lib/format/videoLabels';
import { formatRunningTime, getItemLabels, isWatched } from '../../lib/library/itemLabels';
import type { LibraryShow, LibraryVideo, ShowDetail } from '../../lib/library/types';
import type { RootScreenProps } from '../../navigation/routes';
import { useEpisodes, useShowDetail } from '../../state/library';
import { useSetWatched } from '../../state/playback';
import { ActionSheet } from '../../ui/ActionSheet';
import { DetailFallback } from '../shared/detail/DetailFallback';
import { DetailList } from '../shared/detail/DetailList';
import { PlayControls } from '../shared/detail/PlayControls';
import { SeasonDownloadButton } from '../shared/download/SeasonDownloadButton';
import {
  createWatchedAction,
  ItemActionsProvider,
  useShowWatchedActions,
} from '../shared/items/ItemActions';
import { VideoRow } from '../shared/items/VideoRow';
import { SeasonPicker } from './SeasonPicker';

/** The title of an episode whose file name holds none. */
const GENERIC_TITLE_PATTERN = /^Episodes? \d/;

function formatSubtitle(show: LibraryShow): string {
  const isStarted = show.unwatchedCount < show.episodeCount;
  const watchedState = isWatched(show)
    ? 'Watched'
    : `${formatCount(show.unwatchedCount, 'episode')} to watch`;
  return joinDetails([getItemLabels(show).subtitle, isStarted && watchedState]);
}

function renderEpisode(item: LibraryVideo): ReactElement {
  const { video } = item;
  const number = formatEpisodeNumber({ ...video, season: null }).replace(/^E/, 'Episode ');
  const isTitled = video.title !== number && !GENERIC_TITLE_PATTERN.test(video.title);
  return (
    <VideoRow
      item={item}
      overline={isTitled ? number : ''}
      title={video.title}
      subtitle={joinDetails([video.part !== null && `Part ${video.part}`, formatRunningTime(item)])}
      playsOnPress
    />
  );
}

function ShowDetailContent({ show, seasons, nextEpisode }: ShowDetail): ReactElement {
  const [chosenSeason, setChosenSeason] = useState<number | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const season =
    chosenSeason !== undefined && seasons.includes(chosenSeason)
      ? chosenSeason
      : nextEpisode.video.season;
  const { data: episodes = [] } = useEpisodes(show.showKey, season);
  const videos = episodes.map(({ video }) => video);

  const { mutate } = useSetWatched();
  const seasonAction = createWatchedAction(
    !episodes.every(isWatched),
    (value) =>
      mutate({ contentKeys: videos.map(({ contentKey }) => contentKey), isWatched: value }),
    formatSeason(season),
  );
  const actions = [...(seasons.length > 1 ? [seasonAction] : []), ...useShowWatchedActions(show)];

  return (
    <>
      <DetailList
        subject={{ showKey: show.showKey }}
        title={show.title}
        subtitle={formatSubtitle(show)}
        rows={episodes}
        renderRow={renderEpisode}
        onMoreActions={() => setIsSheetOpen(true)}
      >
        <PlayControls item={nextEpisode} name={formatEpisodeNumber(nextEpisode.video)}>
          <SeasonDownloadButton videos={videos} label={formatSeason(season)} />
        </PlayControls>
        <SeasonPicker seasons={seasons} selectedSeason={season} onSelect={setChosenSeason} />
      </DetailList>
      <ActionSheet
        title={show.title}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function ShowDetailScreen({ route }: RootScreenProps<'ShowDetail'>): ReactElement {
  const query = useShowDetail(route.params.showKey);
  if (!query.data) return <DetailFallback query={query} />;
  return (
    <ItemActionsProvider>
      <ShowDetailContent {...query.data} />
    </ItemActionsProvider>
  );
}
