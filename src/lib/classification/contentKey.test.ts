import { classifyPath } from './classifyPath';
import { createContentKey } from './contentKey';

// Equal sizes and times leave only the name to tell two files apart.
const getKey = (path) =>
  createContentKey(classifyPath(path), { path, size: 100, modifiedAt: 1000 });

it.each([
  ['Amélie (2001).mkv', 'Films/amelie.2001.2160p.BluRay.mp4'],
  ['Show S01E01 - The Interview.mkv', 'Show.S01E01.720p.mkv'],
  ['Salt & Fog (1999).mkv', 'Salt.and.Fog.1999.720p.mkv'],
  ['Cold Front (1995) CD1.avi', 'Cold Front (1995) - part 1.mkv'],
  ['Cold Front (1995)/movie.mkv', 'Cold.Front.1995.BluRay-GRP/a8f3c91b7e2d.mkv'],
  ['TV/The Keeper/Season 1/02 - Fog.mkv', 'keeper.1x02.hdtv.avi'],
])('gives the versions %s and %s one key', (firstPath, secondPath) => {
  expect(getKey(firstPath)).toBe(getKey(secondPath));
});

it.each([
  ['Cold Front (1995).mkv', 'Cold Front (2020).mkv'],
  ['Movies/Old/Cold Front.mkv', 'Movies/New/Cold Front.mkv'],
  ['海辺の町 (2001).mkv', '山の町 (2001).mkv'],
  ['+ (2001).mkv', '… (2001).mkv'],
  ['Cold Front (1995) CD1.avi', 'Cold Front (1995) CD2.avi'],
  ['Wedding (2015) 1.mp4', 'Wedding (2015) 2.mp4'],
  ['Wedding (2015) - Ceremony.mp4', 'Wedding (2015) - Speeches.mp4'],
  ['Movies/Cold Front (1995)/first.mkv', 'Movies/Cold Front (1995)/second.mkv'],
  ['Cold.Front.1995.DVDRip.XviD-GRP/grp-cfa.avi', 'Cold.Front.1995.DVDRip.XviD-GRP/grp-cfb.avi'],
  ['Thaw.2013.Vol.1.1080p.BluRay.mkv', 'Thaw.2013.Vol.2.1080p.BluRay.mkv'],
  ['Thaw.2013.1080p.BluRay.mkv', 'Thaw.2013.Making.Of.1080p.BluRay.mkv'],
  ['Thaw.2013.DVDRip.XviD-GRP.a.avi', 'Thaw.2013.DVDRip.XviD-GRP.b.avi'],
  ['Wedding (2015) [Ceremony].mp4', 'Wedding (2015) [Party].mp4'],
  ['Family/Anna/Birthday (2019).mp4', 'Family/Ben/Birthday (2019).mp4'],
  ['TV/Fog/Season 1/Pilot - S01E01.mkv', 'TV/Rain/Season 1/Pilot - S01E01.mkv'],
  ['TV/Show/Water/Show - 01.mkv', 'TV/Show/Earth/Show - 01.mkv'],
  ['Show/UK/Show S01E01.mkv', 'Show/US/Show S01E01.mkv'],
  ['Fog/Classic/Season 1/01.mkv', 'Rain/Classic/Season 1/01.mkv'],
  ['Show S01E01.mkv', 'Show S01E01 Behind the Scenes.mkv'],
  ['Movies/Thaw (1999)/Thaw_t00.mkv', 'Movies/Thaw (1999)/Thaw_t01.mkv'],
  ['Show/Season 1/07a - Fog.mkv', 'Show/Season 1/07b - Rain.mkv'],
  ['Show S01E01a.mkv', 'Show S01E01b.mkv'],
  ['Show S01E01.mkv', 'Show S01E01-E02.mkv'],
  ['[Subs] Show - 05 [720p].mkv', '[Subs] Show - 05.5 [720p].mkv'],
  ['Anime/Show/Show - 01.mkv', 'Anime/Show/Specials/Show - 01.mkv'],
  ['Anime/Show/Show - 01.mkv', 'Anime/Show/OVA/Show - 01.mkv'],
  ['Anime/First/OVA/01.mkv', 'Anime/Second/OVA/01.mkv'],
  ['Show/Season 1/Disc 1/01.mkv', 'Show/Season 1/Disc 2/01.mkv'],
  ['TV/Cup/Cup 2024-03-05 First match.mkv', 'TV/Cup/Cup 2024-03-05 Second match.mkv'],
  ['TV/News/News 2024-03-05 06.00.ts', 'TV/News/News 2024-03-05 18.00.ts'],
  ['2019/00001.MTS', '2020/00001.MTS'],
])('gives the different videos %s and %s different keys', (firstPath, secondPath) => {
  expect(getKey(firstPath)).not.toBe(getKey(secondPath));
});
