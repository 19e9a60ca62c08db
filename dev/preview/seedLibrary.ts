import { saveLocalPlaybackState } from '../../src/db/queries/playbackStates';
import { selectVideos } from '../../src/db/queries/videos';
import type { ServiceAdapters } from '../../src/platform/adapters';
import { createServices, type Services } from '../../src/services/createServices';
import type { FakeServer } from '../fake-smb/fakeServer';
import { listDemoFiles } from '../demo/listDemoFiles';
import { saveShare } from '../saveShare';
import { TEST_LOGIN } from '../testLogin';
import { DEMO_SHARE_NAME } from './demoNetwork';

/** The watched fraction by title, from least to most recently played. */
const WATCHED_RATIOS: [title: string, ratio: number][] = [
  ['Afterglow Avenue', 1],
  ['The Fisher', 1],
  ['Low Tide', 1],
  ['The Night Ferry', 1],
  ['Cold Water Summit', 0.72],
  ['Paper Lanterns', 0.58],
  ['Across the Red Sand', 0.4],
];

async function saveWatchProgress({ database }: Services): Promise<void> {
  const videos = await selectVideos(database, undefined);
  for (const [title, ratio] of WATCHED_RATIOS) {
    const video = videos.find((candidate) => candidate.title === title);
    const clip = listDemoFiles().find(({ path }) => path === video?.file?.path)?.clip;
    if (!video || !clip) throw new Error(`The demo library has no video with the title "${title}"`);
    const durationSec = clip.durationMin * 60;
    const finished = ratio === 1;
    const positionSec = finished ? 0 : durationSec * ratio;
    await saveLocalPlaybackState(database, {
      contentKey: video.contentKey,
      positionSec,
      durationSec,
      finished,
    });
  }
}

/** Connects to the demo share and crawls it before the app launches. */
export async function seedLibrary(
  adapters: ServiceAdapters,
  { host, port, name }: FakeServer,
  hasProgress: boolean,
): Promise<void> {
  const services = await createServices(adapters);
  const { shareId } = await saveShare(
    services.servers,
    { host, port, credentials: TEST_LOGIN },
    DEMO_SHARE_NAME,
    name,
  );
  await services.crawl.crawlShare(shareId);
  if (hasProgress) await saveWatchProgress(services);
  await services.close();
}
