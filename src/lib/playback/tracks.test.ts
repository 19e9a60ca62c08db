import {
  chooseAudioTrack,
  chooseSubtitleTrack,
  describeEmbeddedTrack,
  describeSidecar,
} from './tracks';

const describeTracks = (...names) => names.map((name, id) => describeEmbeddedTrack({ id, name }));

it.each([
  ['Track 1 - [English]', 'English', '', 'en'],
  ['Director’s commentary - [French]', 'French', 'Director’s commentary', 'fr'],
  ['Track 2 - [ger]', 'German', '', 'de'],
  ['Track 3', 'Track 3', '', null],
  ['Surround 5.1 - [und]', 'Surround 5.1', '', null],
])('describes the embedded track %s', (name, label, detail, language) => {
  expect(describeEmbeddedTrack({ id: 1, name })).toMatchObject({ label, detail, language });
});

it.each([
  ['It Follows.en.forced.srt', 'English', 'Forced · SRT file'],
  ['It Follows.pt-BR.vtt', 'Portuguese', 'VTT file'],
  ['It Follows.fre.ass', 'French', 'ASS file'],
  ['It Follows.en.hi.srt', 'English', 'SDH · SRT file'],
  ['It Follows.hi.srt', 'Hindi', 'SRT file'],
  ['2_English.srt', 'English', 'SRT file'],
  ['It Follows.srt', 'It Follows', 'SRT file'],
])('describes the sidecar %s', (name, label, detail) => {
  expect(describeSidecar(name, 0, 'Movies/It Follows.mkv')).toMatchObject({ label, detail });
});

describe('chooseAudioTrack', () => {
  const options = describeTracks(
    'Commentary - [English]',
    'Track 2 - [English]',
    'Track 3 - [French]',
  );

  it.each([
    ['fr', 2],
    ['en', 1],
    ['ja', 1],
    [null, 1],
  ])('for the language %s picks track %d', (language, index) => {
    expect(chooseAudioTrack(options, language, options[1].key)).toBe(options[index]);
  });
});

describe('chooseSubtitleTrack', () => {
  const options = describeTracks('Forced - [English]', 'Track 2 - [English]', 'Track 3 - [French]');
  const noDefaults = { key: null, audioLanguage: null };

  it('prefers full subtitles to forced ones in the remembered language', () => {
    expect(chooseSubtitleTrack(options, 'en', noDefaults)).toBe(options[1]);
  });

  it('falls back to forced subtitles in the language of the audio', () => {
    expect(chooseSubtitleTrack(options, null, { key: null, audioLanguage: 'en' })).toBe(options[0]);
  });

  it('falls back to a sidecar without a language', () => {
    const sidecar = describeSidecar('Film.srt', 0, 'Film.mkv');
    expect(chooseSubtitleTrack([...options, sidecar], 'ja', noDefaults)).toBe(sidecar);
  });

  it('picks nothing without a preference or a default', () => {
    expect(chooseSubtitleTrack(options, null, noDefaults)).toBeUndefined();
  });
});
