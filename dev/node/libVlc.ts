import koffi from 'koffi';
import type { EmbeddedTrack } from '../../src/lib/playback/types';

const LIBRARY_NAME = process.platform === 'darwin' ? 'libvlc.dylib' : 'libvlc.so.5';
const INSTANCE_OPTIONS = [
  '--quiet',
  '--ignore-config',
  '--aout=adummy',
  '--no-video-title-show',
  '--no-osd',
  '--no-lua',
];
const POINTER = 'void *';

/** Values of `libvlc_state_t`. */
export const VLC_STATE = { playing: 3, ended: 6, error: 7 };

function loadLibVlc() {
  const library = koffi.load(LIBRARY_NAME);
  const declareFunction = (
    name: string,
    result: string,
    ...parameters: (string | ReturnType<typeof koffi.pointer | typeof koffi.out>)[]
  ) => library.func(`libvlc_${name}`, result, parameters);
  const lockCallback = koffi.pointer(koffi.proto(POINTER, [POINTER, POINTER]));
  const displayCallback = koffi.pointer(koffi.proto('void', [POINTER, POINTER]));
  const trackDescription = koffi.struct({ id: 'int', name: 'str', next: POINTER });
  const releaseTrackList = declareFunction('track_description_list_release', 'void', POINTER);
  const sizeOutput = koffi.out(koffi.pointer('uint'));

  function declareTrackList(name: string): (player: unknown) => EmbeddedTrack[] {
    const getFirstTrack = declareFunction(name, POINTER, POINTER);
    return (player) => {
      const tracks: EmbeddedTrack[] = [];
      const firstTrack: unknown = getFirstTrack(player);
      for (let pointer = firstTrack; pointer;) {
        const { next, ...track } = koffi.decode(pointer, trackDescription);
        tracks.push(track);
        pointer = next;
      }
      releaseTrackList(firstTrack);
      return tracks;
    };
  }

  return {
    instance: declareFunction(
      'new',
      POINTER,
      'int',
      'const char **',
    )(INSTANCE_OPTIONS.length, INSTANCE_OPTIONS) as unknown,
    lockCallback,
    displayCallback,
    createMedia: declareFunction('media_new_location', POINTER, POINTER, 'str'),
    addMediaOption: declareFunction('media_add_option', 'void', POINTER, 'str'),
    releaseMedia: declareFunction('media_release', 'void', POINTER),
    createPlayer: declareFunction('media_player_new_from_media', POINTER, POINTER),
    releasePlayer: declareFunction('media_player_release', 'void', POINTER),
    setVideoCallbacks: declareFunction(
      'video_set_callbacks',
      'void',
      POINTER,
      lockCallback,
      POINTER,
      displayCallback,
      POINTER,
    ),
    setVideoFormat: declareFunction(
      'video_set_format',
      'void',
      POINTER,
      'str',
      'uint',
      'uint',
      'uint',
    ),
    play: declareFunction('media_player_play', 'int', POINTER),
    setPaused: declareFunction('media_player_set_pause', 'void', POINTER, 'int'),
    setRate: declareFunction('media_player_set_rate', 'int', POINTER, 'float'),
    setPosition: declareFunction('media_player_set_position', 'void', POINTER, 'float'),
    addSlave: declareFunction('media_player_add_slave', 'int', POINTER, 'int', 'str', 'bool'),
    getState: declareFunction('media_player_get_state', 'int', POINTER),
    getTimeMs: declareFunction('media_player_get_time', 'int64_t', POINTER),
    getLengthMs: declareFunction('media_player_get_length', 'int64_t', POINTER),
    countVideoOutputs: declareFunction('media_player_has_vout', 'uint', POINTER),
    getVideoSize: declareFunction('video_get_size', 'int', POINTER, 'uint', sizeOutput, sizeOutput),
    getAudioTrack: declareFunction('audio_get_track', 'int', POINTER),
    setAudioTrack: declareFunction('audio_set_track', 'int', POINTER, 'int'),
    getSubtitleTrack: declareFunction('video_get_spu', 'int', POINTER),
    setSubtitleTrack: declareFunction('video_set_spu', 'int', POINTER, 'int'),
    listAudioTracks: declareTrackList('audio_get_track_description'),
    listSubtitleTracks: declareTrackList('video_get_spu_description'),
  };
}

type LibVlc = ReturnType<typeof loadLibVlc>;

let libVlc: LibVlc | undefined;

/** libVLC 3 with one shared instance, which has no audio device and no window. */
export function getLibVlc(): LibVlc {
  return (libVlc ??= loadLibVlc());
}
