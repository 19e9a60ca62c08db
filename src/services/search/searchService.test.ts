import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { MAX_QUERY_LENGTH } from '../../lib/search/types';

const MOVIE_FILES = [
  'The Matrix (1999).mkv',
  'Alien Resurrection (1997).mkv',
  'Aliens (1986).mkv',
  'Alien (1979).mkv',
  'Frankenstein (1931).mkv',
  'Amélie (2001).mkv'.normalize('NFD'),
  'Interstellar (2014) REMUX.mkv',
  '100% Wolf (2020).mkv',
  '1000 Years (2020).mkv',
  "Ocean's Eleven (2001).mkv",
  '千と千尋の神隠し (2001).mkv',
  '기생충 (2019).mkv'.normalize('NFD'),
  'Брат (1997).mkv',
].map((name) => `Movies/${name}`);

function getTitles({ groups }) {
  return groups.flatMap(({ matches }) =>
    matches.map((match) =>
      (match.video?.title ?? match.title ?? match.photo.path).normalize('NFC'),
    ),
  );
}

describe('searchLibrary over movie titles', () => {
  let search;
  beforeAll(async () => {
    ({ search } = (await createCrawledLibrary(MOVIE_FILES)).services);
  });

  it.each([
    ['ignores case', 'MATRIX', ['The Matrix']],
    ['matches part of a word', 'stell', ['Interstellar']],
    ['ignores word order', 'resurrection alien', ['Alien Resurrection']],
    ['matches the year', 'alien 1986', ['Aliens']],
    ['matches the file name', 'remux', ['Interstellar']],
    ['ignores accents in the title', 'amelie', ['Amélie']],
    ['matches an NFC query to an NFD name', 'Amélie'.normalize('NFC'), ['Amélie']],
    ['matches Japanese without spaces', '千尋', ['千と千尋の神隠し']],
    ['matches Korean', '기생', ['기생충']],
    ['ignores case in Cyrillic', 'БРАТ', ['Брат']],
    ['treats % as text', '100%', ['100% Wolf']],
    ['treats a lone % as text', '%', ['100% Wolf']],
    ['does not treat _ as a wildcard', '_', []],
    ['matches a typographic apostrophe', 'ocean’s', ["Ocean's Eleven"]],
    ['does not treat * or ? as a wildcard', 'z*?q', []],
    ['treats quotes as text', `' OR "1"="1`, []],
    ['matches nothing for blank text', '  ', []],
    ['ranks the exact title first', 'alien', ['Alien', 'Alien Resurrection', 'Aliens']],
  ])('%s', async (_description, query, expected) => {
    const result = await search.searchLibrary(query);
    expect(getTitles(result)).toEqual(expected);
    expect(result.correctedQuery).toBeNull();
  });

  it.each([
    ['a wrong letter', 'matrex', 'matrix'],
    ['a missing letter', 'interstelar', 'interstellar'],
    ['an extra letter', 'mattrix', 'matrix'],
    ['swapped letters', 'matirx', 'matrix'],
    ['swapped letters in a short word', 'alein', 'alien'],
    ['a wrong first letter', 'natrix', 'matrix'],
    ['an unfinished word', 'frankne', 'frankenstein'],
    ['one of several words', 'alien resurection', 'alien resurrection'],
    ['a wrong Japanese character', '千と千尋の紙隠し', '千と千尋の神隠し'],
  ])('corrects %s', async (_description, query, expected) => {
    const result = await search.searchLibrary(query);
    expect(result.correctedQuery).toBe(expected);
    expect(getTitles(result)).toEqual(getTitles(await search.searchLibrary(expected)));
  });

  it.each(['zebra', 'matrix 1998'])('finds no correction for "%s"', async (query) => {
    expect(await search.searchLibrary(query)).toEqual({ correctedQuery: null, groups: [] });
  });

  it('accepts the longest query of the most words', async () => {
    const query = 'z '.repeat(MAX_QUERY_LENGTH).slice(0, MAX_QUERY_LENGTH);
    expect((await search.searchLibrary(query)).groups).toEqual([]);
  });

  it('rejects a query longer than MAX_QUERY_LENGTH', async () => {
    await expect(search.searchLibrary('a'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toThrow(
      RangeError,
    );
  });
});

describe('searchLibrary over a whole library', () => {
  const EPISODE_FILES = Array.from(
    { length: 30 },
    (_, index) => `Harbour Lights/S01E${index + 1}.mkv`,
  );

  it('groups the matches and counts all of each group', async () => {
    const test = await createCrawledLibrary([
      'Harbour (2010).mkv',
      ...EPISODE_FILES,
      'Harbour walk.mov',
      'Photos/harbour_01.jpg',
      'Photos/other.jpg',
    ]);
    const { groups } = await test.services.search.searchLibrary('harbour');
    expect(groups.map(({ group, totalCount }) => [group, totalCount])).toEqual([
      ['movies', 1],
      ['shows', 1],
      ['episodes', 30],
      ['homeVideos', 1],
      ['photos', 1],
    ]);
  });

  it('previews the exact title among more matches than the preview holds', async () => {
    const otherFiles = Array.from({ length: 30 }, (_, index) => `Bits ${index} (2000).mkv`);
    const test = await createCrawledLibrary([...otherFiles, 'It (2017).mkv']);
    expect(getTitles(await test.services.search.searchLibrary('it'))[0]).toBe('It');
  });

  it('finds an episode by its show and number', async () => {
    const test = await createCrawledLibrary(EPISODE_FILES);
    const { groups } = await test.services.search.searchLibrary('s01e12 lights');
    expect(groups).toMatchObject([{ group: 'episodes', matches: [{ video: { episode: 12 } }] }]);
  });

  it('finds a movie once by the file name of any version', async () => {
    const test = await createCrawledLibrary({
      'Film (2019) DVDRip.avi': { size: 10 },
      'Film (2019) BluRay.mkv': { size: 90 },
    });
    for (const query of ['dvdrip', 'bluray', 'film']) {
      expect(getTitles(await test.services.search.searchLibrary(query))).toEqual(['Film']);
    }
  });

  it('corrects a typo in the title of a home video', async () => {
    const test = await createCrawledLibrary(['Graduation.mov']);
    expect(getTitles(await test.services.search.searchLibrary('graduatoin'))).toEqual([
      'Graduation',
    ]);
  });

  it('pages through the episodes of a show in natural order', async () => {
    const test = await createCrawledLibrary(EPISODE_FILES);
    const matches = await test.services.search.listMatches('harbour', 'episodes', {
      offset: 8,
      limit: 3,
    });
    expect(matches.map(({ video }) => video.episode)).toEqual([9, 10, 11]);
  });
});
