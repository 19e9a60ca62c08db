import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FILM_PATH } from '../../../test/support/fakePlaybackFixture';
import {
  fireGesture,
  INCLUDE_HIDDEN,
  pressControl,
  queryEngine,
  reportProgress,
  setScreenReaderEnabled,
  startPlayer,
  waitForClose,
} from '../../../test/support/playerScreen';
import { navigationRef } from '../../navigation/navigationRef';

beforeEach(() => setScreenReaderEnabled(true));

describe('controls', () => {
  it('pauses and plays', async () => {
    await startPlayer();
    pressControl('Pause');
    expect(queryEngine().isPaused).toBe(true);
    pressControl('Play');
    expect(queryEngine().isPaused).toBe(false);
  });

  it('skips 10 s in both directions', async () => {
    await startPlayer();
    pressControl('Forward 10 seconds');
    pressControl('Forward 10 seconds');
    pressControl('Back 10 seconds');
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
    pressControl('Set loop start');
    reportProgress(20);
    pressControl('Set loop end');
    expect(screen.getByText('Loop 0:10–0:20', INCLUDE_HIDDEN)).toBeTruthy();

    pressControl('Clear loop');

    expect(screen.queryByText(/^Loop/, INCLUDE_HIDDEN)).toBeNull();
  });

  it('offers to start over after a resume', async () => {
    await startPlayer(FILM_PATH, (test) => test.savePosition(FILM_PATH, 400));
    pressControl('Resumed at 6:40. Start over');
    expect(queryEngine().seekRequest.positionSec).toBe(0);
  });

  it('offers only the unlock button while locked', async () => {
    await startPlayer();
    pressControl('Lock controls');
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Unlock controls',
    ]);

    pressControl('Unlock controls');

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
    pressControl('Lock controls');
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
    pressControl('Audio');
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
    pressControl('French', 'radio');
    expect(queryEngine().audioTrackId).toBe(2);
  });

  it('selects a subtitle track', async () => {
    await startPlayer();
    pressControl('Subtitles');
    pressControl('German', 'radio');
    await waitFor(() => expect(queryEngine().subtitle).toEqual({ type: 'embedded', trackId: 3 }));
  });

  it('closes the menu, not the player, on Back', async () => {
    await startPlayer();
    pressControl('Audio');
    act(() => navigationRef.goBack());
    expect(screen.queryAllByRole('radio')).toHaveLength(0);
    expect(screen.getByRole('slider')).toBeTruthy();
  });

  it('sets the speed', async () => {
    await startPlayer();
    pressControl('Options');
    pressControl('Speed · Normal');
    pressControl('2×', 'radio');
    expect(queryEngine().rate).toBe(2);
  });

  it('locks the rotation', async () => {
    const { adapters } = await startPlayer();
    pressControl('Options');
    pressControl('Rotation · Landscape');
    pressControl('Locked', 'radio');
    expect(adapters.display.orientationLock).toBe('current');
  });
});
