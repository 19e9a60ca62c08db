import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAKE_VIDEO_TEST_ID } from '../../dev/fakes/FakeVideoView';
import { crawlFakeShare } from './crawlFakeShare';
import { FILM_PATH } from './fakePlaybackFixture';
import { FAKE_DURATION_SEC, FAKE_MEDIA_INFO } from './playWithFakeEngine';
import { renderApp } from './renderApp';

export const EPISODE_PATHS = ['Show/S01E01.mkv', 'Show/S01E02.mkv'];
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export const queryEngine = () => screen.queryByTestId(FAKE_VIDEO_TEST_ID, INCLUDE_HIDDEN)?.props;
export const findEngine = async () =>
  (await screen.findByTestId(FAKE_VIDEO_TEST_ID, INCLUDE_HIDDEN)).props;
export const emitEngineEvent = (event) => act(() => queryEngine().onEvent(event));
export const reportProgress = (positionSec) =>
  emitEngineEvent({ type: 'progress', positionSec, durationSec: FAKE_DURATION_SEC });
export const pressControl = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));
export const fireGesture = (testId, ...events) =>
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
export const waitForClose = () =>
  waitFor(() => expect(screen.queryAllByRole('slider').length).toBe(0));

/** A screen reader keeps the controls on screen, so that a slow test does not lose them. */
export function setScreenReaderEnabled(isEnabled) {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isEnabled);
}

export async function openPlayer(path = FILM_PATH, prepare = async (_test) => {}) {
  const test = await crawlFakeShare([FILM_PATH, ...EPISODE_PATHS]);
  const video = await test.getVideo(path);
  await prepare(test);
  const app = await renderApp(test);
  app.navigate('Player', { video });
  return { ...test, app };
}

export async function startPlayer(path?, prepare?) {
  const test = await openPlayer(path, prepare);
  const { source } = await findEngine();
  emitEngineEvent({ type: 'mediaInfo', info: FAKE_MEDIA_INFO });
  reportProgress(source.startPositionSec + 1);
  await waitFor(() => expect(queryEngine().subtitle).not.toBeNull());
  return test;
}
