import { act, render, screen } from '@testing-library/react-native';
import { VlcVideoView } from './VlcVideoView';

const SOURCE = {
  id: 1,
  uri: 'http://127.0.0.1:5000/token.mkv',
  startPositionSec: 0,
  usesHardwareDecoding: true,
};

/** Renders the library's real JavaScript component; only its native view is a mock. */
function renderView(sourceChanges = {}) {
  const onEvent = jest.fn();
  const props = {
    source: Object.freeze({ ...SOURCE, ...sourceChanges }),
    isPaused: false,
    rate: 1,
    seekRequest: null,
    audioTrackId: null,
    subtitle: null,
    onEvent,
  };
  render(<VlcVideoView {...props} />);
  const getNativeProps = () => screen.UNSAFE_root.findByType('RCTVLCPlayer').props;
  return {
    onEvent,
    getNativeProps,
    update(changes) {
      // React Native freezes the props that it has sent to a native view.
      Object.freeze(getNativeProps().source);
      screen.rerender(<VlcVideoView {...Object.assign(props, changes)} />);
      return getNativeProps();
    },
    emit: (name, nativeEvent = {}) => act(() => getNativeProps()[name]({ nativeEvent })),
  };
}

describe('native props', () => {
  it('starts at once, with progress events and no seek', () => {
    expect(renderView().getNativeProps()).toMatchObject({
      source: { uri: SOURCE.uri, autoplay: true, isNetwork: true, initType: 1 },
      paused: false,
      seek: -1,
      progressUpdateInterval: 250,
    });
  });

  it('passes the start position and software decoding as media options', () => {
    const { source } = renderView({
      startPositionSec: 40.5,
      usesHardwareDecoding: false,
    }).getNativeProps();
    expect(source.mediaOptions).toEqual(
      expect.arrayContaining([':start-time=40.500', ':codec=avcodec,all']),
    );
  });

  it('passes a download as its encoded file URI', () => {
    const uri = 'file:///documents/downloads/Film%20%237.mkv';
    expect(renderView({ uri }).getNativeProps().source).toMatchObject({ uri, isNetwork: false });
  });

  it.each([10, 0])(
    'sends two identical seeks to %d s as different props with the same native value',
    (positionSec) => {
      const view = renderView();
      const [first, second] = [1, 2].map(
        (id) => view.update({ seekRequest: { id, positionSec, durationSec: 100 } }).seek,
      );

      expect(second).not.toBe(first);
      expect(first).toBeCloseTo(positionSec / 100, 9);
      expect(second).toBeCloseTo(positionSec / 100, 9);
    },
  );

  it('leaves the source and the seek equal when another prop changes', () => {
    const view = renderView();
    const { source, seek } = view.update({
      seekRequest: { id: 1, positionSec: 10, durationSec: 100 },
    });

    const nativeProps = view.update({ isPaused: true, rate: 1.5, audioTrackId: 2 });

    expect(nativeProps).toMatchObject({ seek, paused: true, rate: 1.5, audioTrack: 2 });
    expect(nativeProps.source).toEqual(source);
  });

  it('changes textTrack at each step from off to a sidecar, off and an embedded track', () => {
    const view = renderView();
    const sidecar = { type: 'sidecar', uri: 'file:///cache/subtitles/1.srt' };

    const steps = [{ type: 'off' }, sidecar, { type: 'off' }, { type: 'embedded', trackId: 4 }]
      .map((subtitle) => view.update({ subtitle }))
      .map(({ textTrack, subtitleUri }) => [textTrack, subtitleUri]);

    expect(steps).toEqual([
      [-1, undefined],
      [-2, sidecar.uri],
      [-1, undefined],
      [4, undefined],
    ]);
  });
});

describe('native events', () => {
  it('converts progress from milliseconds, and an unknown duration to 0', () => {
    const { emit, onEvent } = renderView();
    emit('onVideoProgress', { currentTime: 1500, duration: 90_000 });
    emit('onVideoProgress', { currentTime: 0, duration: -1 });
    expect(onEvent.mock.calls.flat()).toEqual([
      { type: 'progress', positionSec: 1.5, durationSec: 90 },
      { type: 'progress', positionSec: 0, durationSec: 0 },
    ]);
  });

  it('drops the Disable entry and accepts missing track lists', () => {
    const { emit, onEvent } = renderView();
    const track = { id: 1, name: 'Track 1 - [English]' };

    emit('onVideoLoad', {
      duration: 90_000,
      audioTracks: [{ id: -1, name: 'Disable' }, track],
      audioTrack: 1,
      textTrack: -1,
    });

    expect(onEvent).toHaveBeenCalledWith({
      type: 'mediaInfo',
      info: {
        hasPicture: false,
        videoSize: null,
        audioTracks: [track],
        subtitleTracks: [],
        activeAudioTrackId: 1,
        activeSubtitleTrackId: null,
      },
    });
  });

  it('reports the size of an upright phone video as it is displayed', () => {
    const { emit, onEvent } = renderView();
    emit('onVideoLoad', { videoSize: { width: 1920, height: 1080 }, orientation: 6 });
    expect(onEvent.mock.calls[0][0].info).toMatchObject({
      hasPicture: true,
      videoSize: { width: 1080, height: 1920 },
    });
  });

  it.each([
    ['iOS', 'onVideoEnded'],
    ['Android', 'onVideoEnd'],
  ])('reports the end on %s', (_platform, name) => {
    const { emit, onEvent } = renderView();
    emit(name);
    expect(onEvent).toHaveBeenCalledWith({ type: 'ended' });
  });

  it('reports the error state but not a dialog', () => {
    const { emit, onEvent } = renderView();
    emit('onVideoError', {
      title: 'Codec not supported',
      message: 'VLC could not decode the format "trhd"',
    });
    emit('onVideoError', { target: 1 });
    expect(onEvent.mock.calls).toEqual([[{ type: 'failed' }]]);
  });

  it('reports a pause by the system', () => {
    const { emit, onEvent } = renderView();
    emit('onVideoPaused');
    expect(onEvent).toHaveBeenCalledWith({ type: 'interrupted' });
  });

  it('ignores the late echo of its own pause', () => {
    const { emit, onEvent, update } = renderView();
    update({ isPaused: true });
    update({ isPaused: false });
    emit('onVideoPaused');
    expect(onEvent).not.toHaveBeenCalled();
  });
});
