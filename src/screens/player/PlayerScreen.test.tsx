import { screen, waitFor } from '@testing-library/react-native';
import { FILM_PATH } from '../../../test/support/fakePlaybackFixture';
import {
  emitEngineEvent,
  EPISODE_PATHS,
  findEngine,
  openPlayer,
  pressControl,
  reportProgress,
  setScreenReaderEnabled,
  startPlayer,
  waitForClose,
} from '../../../test/support/playerScreen';
import { pressTopmostButton } from '../../../test/support/pressTopmostButton';

beforeEach(() => setScreenReaderEnabled(true));

describe('the display', () => {
  it('is landscape, immersive and awake until the player closes', async () => {
    const { display } = (await startPlayer()).adapters;
    expect(display).toMatchObject({
      orientationLock: 'landscape',
      isImmersive: true,
      isKeptAwake: true,
    });

    pressControl('Close player');

    await waitFor(() =>
      expect(display).toMatchObject({
        orientationLock: 'default',
        isImmersive: false,
        isKeptAwake: false,
      }),
    );
  });

  it('may sleep while paused', async () => {
    const { display } = (await startPlayer()).adapters;
    pressControl('Pause');
    expect(display.isKeptAwake).toBe(false);
  });
});

describe('the end of an episode', () => {
  async function playToUpNext() {
    await startPlayer(EPISODE_PATHS[0]);
    reportProgress(990);
    await screen.findByText('Up next in 10');
  }

  it('plays the next episode', async () => {
    await playToUpNext();
    emitEngineEvent({ type: 'ended' });
    expect(await screen.findByText(/^S1 E2/)).toBeTruthy();
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Previous episode' })).toBeEnabled(),
    );
  });

  it('closes instead when Up Next was cancelled', async () => {
    await playToUpNext();
    pressControl('Cancel Up Next');
    emitEngineEvent({ type: 'ended' });
    await waitForClose();
  });
});

describe('errors', () => {
  it('names an offline server, and plays on Retry', async () => {
    const { server } = await openPlayer(FILM_PATH, (test) => (test.server.isOnline = false));
    await screen.findByRole('heading', { name: 'Server offline' });

    server.isOnline = true;
    pressControl('Retry');

    expect((await findEngine()).source.startPositionSec).toBe(0);
  });

  it('offers to update the library for a missing file', async () => {
    const { app } = await openPlayer(FILM_PATH, (test) => test.share.remove(FILM_PATH));
    await screen.findByRole('heading', { name: 'Not found on the server' });

    pressControl('Update library');

    await waitFor(async () =>
      expect(await app.services.library.countItems({ section: 'movies', filter: 'all' })).toBe(0),
    );
  });

  it('leads to the sign-in form when the password has changed', async () => {
    await openPlayer(FILM_PATH, (test) => test.server.passwords.clear());
    await screen.findByRole('heading', { name: 'Password needed' });
    pressTopmostButton('Sign in');
    expect(await screen.findByLabelText('Password')).toBeTruthy();
  });
});
