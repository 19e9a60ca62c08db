import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAKE_VIDEO_TEST_ID } from '../../../dev/fakes/FakeVideoView';
import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { FAKE_DURATION_SEC, FAKE_MEDIA_INFO } from '../../../test/support/playWithFakeEngine';
import { renderApp } from '../../../test/support/renderApp';

const FILM_PATH = 'Movies/Film (2019).mkv';
const EPISODE_PATHS = ['Show/S01E01.mkv', 'Show/S01E02.mkv'];
const HIDDEN_TOO = { includeHiddenElements: true };

const queryEngine = () => screen.queryByTestId(FAKE_VIDEO_TEST_ID, HIDDEN_TOO)?.props;
const findEngine = async () => (await screen.findByTestId(FAKE_VIDEO_TEST_ID, HIDDEN_TOO)).props;
const emit = (event) => act(() => queryEngine().onEvent(event));
const reportProgress = (positionSec) =>
  emit({ type: 'progress', positionSec, durationSec: FAKE_DURATION_SEC });
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const fireGesture = (testId, ...events) =>
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
const waitForClose = () => waitFor(() => expect(screen.queryAllByRole('slider').length).toBe(0));

/** A screen reader keeps the controls on screen, so that a slow test does not lose them. */
function setScreenReaderEnabled(isEnabled) {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isEnabled);
}

async function openPlayer(path = FILM_PATH, prepare = async (_test) => {}) {
  const test = await crawlFakeShare([FILM_PATH, ...EPISODE_PATHS]);
  const video = await test.getVideo(path);
  await prepare(test);
  const app = await renderApp(test);
  app.navigate('Player', { video });
  return { ...test, app };
}

async function startPlayer(path?, prepare?) {
  const test = await openPlayer(path, prepare);
  const { source } = await findEngine();
  emit({ type: 'mediaInfo', info: FAKE_MEDIA_INFO });
  reportProgress(source.startPositionSec + 1);
  await waitFor(() => expect(queryEngine().subtitle).not.toBeNull());
  return test;
}

beforeEach(() => setScreenReaderEnabled(true));

describe('controls', () => {
  it('pauses and plays', async () => {
    await startPlayer();
    press('Pause');
    expect(queryEngine().isPaused).toBe(true);
    press('Play');
    expect(queryEngine().isPaused).toBe(false);
  });

  it('skips 10 s in both directions', async () => {
    await startPlayer();
    press('Forward 10 seconds');
    press('Forward 10 seconds');
    press('Back 10 seconds');
    expect(queryEngine().seekRequest.positionSec).toBe(11);
  });

  it('seeks to where the scrub bar is released', async () => {
    await startPlayer();
    fireEvent(screen.getByTestId('scrub-bar'), 'layout', {
      nativeEvent: { layout: { width: 200 } },
    });

    await waitFor(() => expect(getByGestureTestId('player-scrub').config.enabled).toBe(true));
    fireGesture('player-scrub', { x: 20 }, { x: 60 }, { x: 100 }, { x: 100 });

    expect(queryEngine().seekRequest.positionSec).toBe(500);
  });

  it('lets a screen reader read and adjust the position', async () => {
    await startPlayer();
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:11 of 16:40' });
  });

  it("shows the proxy's buffered range", async () => {
    const { smb } = await startPlayer();
    smb.streams.forEach(({ status }) => (status.bufferedRanges[0].length /= 4));
    await waitFor(() => expect(screen.getByTestId('buffered-range')).toHaveStyle({ width: '25%' }));
  });

  it('sets, shows and clears a loop with three taps', async () => {
    await startPlayer();
    reportProgress(10);
    press('Set loop start');
    reportProgress(20);
    press('Set loop end');
    expect(screen.getByText('Loop 0:10–0:20', HIDDEN_TOO)).toBeTruthy();

    press('Clear loop');

    expect(screen.queryByText(/^Loop/, HIDDEN_TOO)).toBeNull();
  });

  it('offers to start over after a resume', async () => {
    await startPlayer(FILM_PATH, (test) => test.savePosition(FILM_PATH, 400));
    press('Resumed at 6:40. Start over');
    expect(queryEngine().seekRequest.positionSec).toBe(0);
  });

  it('offers only the unlock button while locked', async () => {
    await startPlayer();
    press('Lock controls');
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Unlock controls',
    ]);

    press('Unlock controls');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeTruthy();
  });

  it('hides the controls during playback, and shows them on a tap', async () => {
    setScreenReaderEnabled(false);
    await startPlayer();
    let positionSec = 1;
    await waitFor(() => {
      reportProgress((positionSec += 0.05));
      expect(screen.queryAllByRole('slider').length).toBe(0);
    });

    fireGesture('player-tap');

    expect(screen.getByRole('slider')).toBeTruthy();
  });
});

describe('a playback tick', () => {
  /** A re-render gives each element that a component returns a new props object. */
  function listRerenderedElements(action) {
    const listElements = () => screen.UNSAFE_root.findAll(() => true);
    const previousProps = new Set(listElements().map(({ props }) => props));
    action();
    return listElements().filter(({ props }) => !previousProps.has(props));
  }

  function isInside(element, componentName) {
    return (
      element !== null &&
      (element.type.name === componentName || isInside(element.parent, componentName))
    );
  }

  it('re-renders only the slider and the time labels', async () => {
    await startPlayer();

    const elements = listRerenderedElements(() => reportProgress(5));

    expect(elements).not.toHaveLength(0);
    expect(
      elements.filter(
        (element) => !isInside(element, 'Slider') && !isInside(element, 'TimeLabels'),
      ),
    ).toHaveLength(0);
  });

  it('re-renders nothing while those are not shown', async () => {
    await startPlayer();
    press('Lock controls');
    expect(listRerenderedElements(() => reportProgress(5))).toHaveLength(0);
  });
});

describe('gestures', () => {
  it('adds up double taps on the right side', async () => {
    await startPlayer();
    fireGesture('player-double-tap', { state: State.ACTIVE, x: 700 });
    fireGesture('player-double-tap', { state: State.ACTIVE, x: 700 });
    expect(queryEngine().seekRequest.positionSec).toBe(21);
    expect(screen.getByText('20 sec')).toBeTruthy();
  });

  it('closes on a long downward swipe', async () => {
    await startPlayer();
    fireGesture('player-swipe', { translationY: 30 }, { translationY: 200 }, { translationY: 200 });
    await waitForClose();
  });
});

describe('menus', () => {
  it('selects an audio track', async () => {
    await startPlayer();
    press('Audio');
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
    press('French', 'radio');
    expect(queryEngine().audioTrackId).toBe(2);
  });

  it('selects a subtitle track', async () => {
    await startPlayer();
    press('Subtitles');
    press('German', 'radio');
    await waitFor(() => expect(queryEngine().subtitle).toEqual({ type: 'embedded', trackId: 3 }));
  });

  it('sets the speed', async () => {
    await startPlayer();
    press('Options');
    press('Speed · Normal');
    press('2×', 'radio');
    expect(queryEngine().rate).toBe(2);
  });

  it('locks the rotation', async () => {
    const { adapters } = await startPlayer();
    press('Options');
    press('Rotation · Landscape');
    press('Locked', 'radio');
    expect(adapters.display.orientationLock).toBe('current');
  });
});

describe('the display', () => {
  it('is landscape, immersive and awake until the player closes', async () => {
    const { display } = (await startPlayer()).adapters;
    expect(display).toMatchObject({
      orientationLock: 'landscape',
      isImmersive: true,
      isKeptAwake: true,
    });

    press('Close player');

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
    press('Pause');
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
    emit({ type: 'ended' });
    expect(await screen.findByText(/^S1 E2/)).toBeTruthy();
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Previous episode' })).toBeEnabled(),
    );
  });

  it('closes instead when Up Next was cancelled', async () => {
    await playToUpNext();
    press('Cancel Up Next');
    emit({ type: 'ended' });
    await waitForClose();
  });
});

describe('errors', () => {
  it('names an offline server, and plays on Retry', async () => {
    const { server } = await openPlayer(FILM_PATH, (test) => (test.server.isOnline = false));
    await screen.findByRole('heading', { name: 'Server offline' });

    server.isOnline = true;
    press('Retry');

    expect((await findEngine()).source.startPositionSec).toBe(0);
  });

  it('offers to update the library for a missing file', async () => {
    const { app } = await openPlayer(FILM_PATH, (test) => test.share.remove(FILM_PATH));
    await screen.findByRole('heading', { name: 'File missing' });

    press('Update library');

    await waitFor(async () =>
      expect(await app.services.library.countItems({ section: 'movies', filter: 'all' })).toBe(0),
    );
  });

  it('leads to the sign-in form when the password has changed', async () => {
    await openPlayer(FILM_PATH, (test) => test.server.passwords.clear());
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in again' }));
    expect(await screen.findByLabelText('Password')).toBeTruthy();
  });
});
