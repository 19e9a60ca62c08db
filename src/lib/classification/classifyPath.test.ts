import { readFileSync } from 'node:fs';
import { getVideoYear } from '../crawl/videoFields';
import { classifyPath } from './classifyPath';

// All expected values in this file are model-labelled.

const labelledCases = readFileSync(require.resolve('./modelLabelledCases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

/** For example `episode: Show (2021) S1 E2-3 part 1`. */
function summarize(path) {
  const { type, title, year, season, episode, endEpisode, airDate, part } = classifyPath(path);
  if (type === 'extra') return type;
  const details = [
    year !== null && `(${year})`,
    season !== null && `S${season}`,
    episode !== null && `E${episode}${endEpisode === null ? '' : `-${endEpisode}`}`,
    airDate,
    part !== null && `part ${part}`,
  ];
  return [`${type}: ${title}`, ...details.filter(Boolean)].join(' ');
}

it.each(labelledCases)('classifies $path', ({ path, title, ...expected }) => {
  const classification = classifyPath(path);
  expect({ ...classification, year: getVideoYear(classification) }).toMatchObject(expected);
  expect(classification.title.toLowerCase()).toBe(title.toLowerCase());
});

// prettier-ignore
const CASES_BY_CONVENTION = {
  'library managers': [
    ['TV/Night Shift (2021) {tvdb-1}/Season 01/Night Shift (2021) - s01e02 - Dawn [WEBDL-1080p][EAC3 5.1][h264]-GRP.mkv', 'episode: Night Shift (2021) S1 E2'],
    ['Shows/Night Shift (2021) [tvdbid-1]/Season 00/S00E01.mkv', 'episode: Night Shift (2021) S0 E1'],
    ['TV/The Depot (US)/Season 2/The Depot S02E01.mkv', 'episode: The Depot (US) S2 E1'],
    ['Anime/Sky Pirates (1999)/Season 21/Sky Pirates (1999) - S21E08 - 899 - Storm [HDTV-1080p].mkv', 'episode: Sky Pirates (1999) S21 E8'],
    ['TV/Harbour Lights/Season 1/Harbour Lights - S01E17 - pt2.avi', 'episode: Harbour Lights S1 E17 part 2'],
    ['Movies/Cold Front (1995) {edition-Final Cut}/Cold Front (1995) {edition-Final Cut} [Remux-2160p]-GRP.mkv', 'movie: Cold Front (1995)'],
    ['Movies/Keeper, The (1988)/Keeper, The (1988).mkv', 'movie: The Keeper (1988)'],
    ['Movies/Drama/Film.mkv', 'movie: Film'],
['Movies/Cold Front/movie.mkv', 'movie: Cold Front'],
    ['Movies/1995 - Cold Front.mkv', 'movie: Cold Front (1995)'],
    ['Movies/Drama/Fog Collection (1995-2003)/Thaw (1999).mkv', 'movie: Thaw (1999)'],
    ['Movies/Fog Collection (1995-2003)/Thaw.mkv', 'movie: Thaw'],
    ['Movies/Best of 2019/Thaw.mkv', 'movie: Thaw'],
    ['Movies/Cold Front (1995)/Cold Front 1080p.mp4', 'movie: Cold Front (1995)'],
  ],
  'titles beside other words': [
    ['Movies/Thaw 1984 (2020)/Thaw 1984 - 1080p.mkv', 'movie: Thaw 1984 (2020)'],
    ['Movies/The Coast Limited (2007).mkv', 'movie: The Coast Limited (2007)'],
    ['Cold.Front.LIMITED.1995.DVDRip.avi', 'movie: Cold Front (1995)'],
    ['Movies/Fog 3D (2010).mkv', 'movie: Fog 3D (2010)'],
    ['Movies/Fog/01 - Cold Front (1995).mkv', 'movie: Cold Front (1995)'],
    ['Movies/Fog/12. Thaw 2 (1999).mkv', 'movie: Thaw 2 (1999)'],
    ['Der.Leuchtturm.German.1981.BDRip.x264-GRP.mkv', 'movie: Der Leuchtturm (1981)'],
    ['The.Good.German.2006.DVDRip.avi', 'movie: The Good German (2006)'],
    ['海辺の町.Seaside.Town.2001.1080p.WEB-DL.mkv', 'movie: Seaside Town (2001)'],
    ['Downloads/Cold Front 1995.mkv', 'movie: Cold Front (1995)'],
    ['Christmas Movies/Thaw.mp4', 'movie: Thaw'],
    ['Wedding Films/Speeches.mp4', 'homeVideo: Speeches'],
    ['Movies/Cartoons/Thaw.mkv', 'movie: Thaw'],
    ['TV/Harbour Lights/Season 1/The Storm - S01E02.mkv', 'episode: Harbour Lights S1 E2'],
    ['TV/Harbour Lights/Classic/Season 1/Harbour Lights S01E02.mkv', 'episode: Harbour Lights S1 E2'],
    ['TV/Harbour Lights Complete Series/Season 3/05.mkv', 'episode: Harbour Lights S3 E5'],
    ['TV/Harbour Lights/Harbour Lights Part 3.mkv', 'episode: Harbour Lights E3'],
    ['Sky Pirates/Sky Pirates 135.mkv', 'episode: Sky Pirates E135'],
    ['Cartoons/Sky Pirates/Sky Pirates - 05 - Fog.mp4', 'episode: Sky Pirates E5'],
  ],
  'releases': [
    ['Cold.Front.1995.1080p.BluRay.x264-GRP/grp-cf1080.mkv', 'movie: Cold Front (1995)'],
    ['Harbour.Lights.S02.1080p.BluRay.x264-GRP/grp-hl.s02e03.mkv', 'episode: Harbour Lights S2 E3'],
    ['Harbour Lights Season 1-3 Complete/Season 2/03 Fog.mp4', 'episode: Harbour Lights S2 E3'],
    ['[ www.example.org ] - Harbour.Lights.2019.S01E02.720p.mkv', 'episode: Harbour Lights (2019) S1 E2'],
    ['harbour.lights.412.hdtv-grp.mp4', 'episode: harbour lights S4 E12'],
    ['Harbour Lights - 6.01 - Fog.mp4', 'episode: Harbour Lights S6 E1'],
['Cold.Front.1995.1of2.XviD.AC3.avi', 'movie: Cold Front (1995) part 1'],
['Harbour.Lights.412.mkv', 'episode: Harbour Lights S4 E12'],
['Front.Froid.(Cold.Front).1995.DVDRip.avi', 'movie: Front Froid (1995)'],
['HarbourLightsS01E02.mp4', 'episode: HarbourLights S1 E2'],
    ['S.W.E.L.L.S01E02.720p.mkv', 'episode: S.W.E.L.L S1 E2'],
    ['Deep.Water.2of6.The.Reef.HDTV.x264.mp4', 'episode: Deep Water E2'],
    ['The.Good.Italian.2006.720p.BluRay.mkv', 'movie: The Good Italian (2006)'],
    ['Cold.Front.GERMAN.DL.1080p.BluRay.mkv', 'movie: Cold Front'],
  ],
  'season directories': [
    ['Series/El Faro/Temporada 3/Capítulo 4.avi', 'episode: El Faro S3 E4'],
    ['Il Faro/Stagione 2/Episodio 5.mp4', 'episode: Il Faro S2 E5'],
    ['O Farol/2ª Temporada/07.mkv', 'episode: O Farol S2 E7'],
    ['Fyren/Säsong 1/Avsnitt 2.mkv', 'episode: Fyren S1 E2'],
    ['Маяк/Сезон 2/03. Туман.mkv', 'episode: Маяк S2 E3'],
    ['灯塔/第二季/第十一集.mp4', 'episode: 灯塔 S2 E11'],
    ['Harbour Lights/Series 3/2.mkv', 'episode: Harbour Lights S3 E2'],
    ['Harbour Lights/Season One/1-04 Fog.m4v', 'episode: Harbour Lights S1 E4'],
    ['Harbour Lights/Season_02/204 - Fog.avi', 'episode: Harbour Lights S2 E4'],
    ['Harbour Lights/S02/Disc 1/E03.mkv', 'episode: Harbour Lights S2 E3'],
    ['Harbour Lights/The Complete Second Season/03.mkv', 'episode: Harbour Lights S2 E3'],
    ['Harbour Lights/Season IV/03.mkv', 'episode: Harbour Lights S4 E3'],
    ['Harbour Lights/Season - 2/03.mkv', 'episode: Harbour Lights S2 E3'],
    ['Maják/Série 2/03.mkv', 'episode: Maják S2 E3'],
    ['מגדלור/עונה 2/03.mkv', 'episode: מגדלור S2 E3'],
    ['Harbour Lights/Season 20/2005 - Fog.avi', 'episode: Harbour Lights S20 E5'],
    ['TV/Harbour Lights/2/03.mkv', 'episode: Harbour Lights S2 E3'],
    ['TV/Harbour Lights/Harbour Lights 412 Fog.avi', 'episode: Harbour Lights S4 E12'],
    ['TV/Harbour Lights/Specials/Reunion.mkv', 'episode: Harbour Lights S0'],
  ],
  'several episodes in one file': [
    ['Show S01E01-03.mkv', 'episode: Show S1 E1-3'],
    ['Show.S01E01.S01E02.mkv', 'episode: Show S1 E1-2'],
    ['Show S01E01E02E03.mkv', 'episode: Show S1 E1-3'],
    ['Show S01E01 & E02.mkv', 'episode: Show S1 E1-2'],
    ['Show S01E01,E02.mkv', 'episode: Show S1 E1-2'],
    ['Show S01E01+02.mkv', 'episode: Show S1 E1-2'],
    ['Show 1x01x02.mkv', 'episode: Show S1 E1-2'],
    ['Show/Season 1/02-03 - Fog.mkv', 'episode: Show S1 E2-3'],
    ['Show S01E01 - 12 Bells.mkv', 'episode: Show S1 E1'],
    ['Show S01E01-10bit.mkv', 'episode: Show S1 E1'],
  ],
  'anime': [
    ['[Subs][Paper Lantern][05][1080p].mp4', 'episode: Paper Lantern E5'],
    ['[Subs] Paper Lantern 2nd Season - 03 [720p].mkv', 'episode: Paper Lantern S2 E3'],
    ['[Subs] Unit 100 - 07 (1080p) [A1B2C3D4].mkv', 'episode: Unit 100 E7'],
    ['Anime/Sky Pirates/Sky Pirates 412.mkv', 'episode: Sky Pirates E412'],
    ['Anime/Sky Pirates/Season 2/Sky Pirates - 412.mkv', 'episode: Sky Pirates S2 E412'],
    ['Sky Pirates - 031 - The Storm.avi', 'episode: Sky Pirates E31'],
    ['Anime/[Subs] Paper Lantern The Movie (2011) [1080p].mkv', 'movie: Paper Lantern The Movie (2011)'],
    ['Movies/Anime/Paper Lantern.mkv', 'movie: Paper Lantern'],
  ],
  'dates': [
    ['TV/Evening Report/Season 2024/Evening Report - 2024-03-05 - Guest.mp4', 'episode: Evening Report S2024 2024-03-05'],
    ['Evening.Report.25.03.2024.HDTV.mp4', 'episode: Evening Report 2024-03-25'],
    ['Evening Report 5th Mar 2024 HDTV.mp4', 'episode: Evening Report 2024-03-05'],
    ['Recorded TV/Evening Report - March 5, 2024.ts', 'episode: Evening Report 2024-03-05'],
    ['Trip 2019-07-04.mp4', 'homeVideo: Trip 2019-07-04'],
  ],
  'parts': [
    ['Cold Front (1995) - cd2.avi', 'movie: Cold Front (1995) part 2'],
    ['Movies/Cold Front (1995)/CD1/grp-cf.avi', 'movie: Cold Front (1995) part 1'],
    ['Movies/Cold Front - Part 2.avi', 'movie: Cold Front part 2'],
    ['Movies/Cold Front Part 2.avi', 'movie: Cold Front Part 2'],
    ['Cold Front Part 2 (1999).mkv', 'movie: Cold Front Part 2 (1999)'],
  ],
  'titles that look like markers': [
    ['Movies/Open Season 2 (2008)/Open Season 2 (2008).mkv', 'movie: Open Season 2 (2008)'],
    ['Open Season 2 (2008)/Open Season 2 (2008).mkv', 'movie: Open Season 2 (2008)'],
    ['Room 237 (2012) [1080p].mkv', 'movie: Room 237 (2012)'],
    ['Movies/Orbit 2049.mkv', 'movie: Orbit 2049'],
    ['Movies/2001 - A Voyage (1968).mkv', 'movie: 2001 - A Voyage (1968)'],
    ['Movies/[REC] (2007).mkv', 'movie: REC (2007)'],
    ['Movies/(500) Days of Fog (2009).mkv', 'movie: (500) Days of Fog (2009)'],
    ['Movies/the-big-short.mkv', 'movie: the-big-short'],
    ['Movies/Win 100 Days (2001).mkv', 'movie: Win 100 Days (2001)'],
    ['TV/24/Season 1/24 - 03.mkv', 'episode: 24 S1 E3'],
    ['TV/Drama/24/Season 1/03.mkv', 'episode: 24 S1 E3'],
    ['TV/The 100/Season 1/The 100 - 104.mkv', 'episode: The 100 S1 E4'],
    ['TV/Space 1999/Season 1/Space 1999 S01E01.mkv', 'episode: Space (1999) S1 E1'],
    ['TV/Extras/Season 1/S01E01.mkv', 'episode: Extras S1 E1'],
    ['Show (2019) S01E05 - Blood Sample.mkv', 'episode: Show (2019) S1 E5'],
    ['Trailer.Park.2019.S01E01.720p.mkv', 'episode: Trailer Park (2019) S1 E1'],
  ],
  'extras': [
    ['Cold.Front.1995.720p.BluRay.x264-GRP.sample.mkv', 'extra'],
    ['Show.S01E01.720p.HDTV-GRP/Sample/grp-show.s01e01.mkv', 'extra'],
    ['Cold.Front.1995.1080p.BluRay.x264-GRP/RARBG.com.mp4', 'extra'],
    ['Movies/Cold Front/Cold Front Trailer.mp4', 'extra'],
    ['Movies/Cold Front (1995)/Making It-behindthescenes.mkv', 'extra'],
    ['Cold Front (1995)/Deleted Scenes/Ending.mkv', 'extra'],
    ['TV/Show/Featurettes/Cast.mkv', 'extra'],
    ['TV/Show/Behind The Scenes/Cast.mkv', 'extra'],
  ],
  'home videos': [
    ['Holiday (2019)/beach.mp4', 'homeVideo: beach'],
    ['Holiday (2019)/Clips/IMG_0001.MOV', 'homeVideo: IMG_0001'],
    ['Movies/VID-20200101-WA0003.mp4', 'homeVideo: VID-20200101-WA0003'],
    ['DJI_20230512091500_0001_D.MP4', 'homeVideo: DJI_20230512091500_0001_D'],
    ['Screen Recording 2023-05-12 at 09.15.00.mov', 'homeVideo: Screen Recording 2023-05-12 at 09.15.00'],
    ['Picnic (June 2019).mp4', 'homeVideo: Picnic (June 2019)'],
    ['Galaxy S21/Beach 01.mp4', 'homeVideo: Beach 01'],
    ['Rome/Rome 01.mp4', 'homeVideo: Rome 01'],
    ['4x4 trip.mp4', 'homeVideo: 4x4 trip'],
    ['Family/Interviews/Grandmother.mp4', 'homeVideo: Grandmother'],
    ['Football/Season 2019/final.mp4', 'homeVideo: final'],
    ['Home Videos/Movies/School play (2012).mp4', 'homeVideo: School play (2012)'],
    ['Home Videos (old)/Wedding (2015).mp4', 'homeVideo: Wedding (2015)'],
    ['Trips/Rome 02 1080p.mp4', 'homeVideo: Rome 02 1080p'],
  ],
};

describe.each(Object.entries(CASES_BY_CONVENTION))('%s', (_convention, cases) => {
  it.each(cases)('reads %s as %s', (path, expected) => {
    expect(summarize(path)).toBe(expected);
  });
});

it.each([
  ['Show - S01E02 - The Storm (1080p x265).mkv', 'The Storm'],
  ['Show.S01E02.The.Storm.PROPER.720p.HDTV-GRP.mkv', 'The Storm'],
  ['Show/Season 1/02 - Mr. Finch.mkv', 'Mr. Finch'],
  ['TV/Show/Season 1/The Storm - S01E02.mkv', 'The Storm'],
  ['Show - S01E02 - 014 - The Storm.mkv', 'The Storm'],
  ['[Subs] Show - 02v2 [720p].mkv', null],
  ['Show.S01E02.GERMAN.WEB.h264-GRP.mkv', null],
])('reads the episode title of %s as %s', (path, expected) => {
  expect(classifyPath(path).episodeTitle).toBe(expected);
});
