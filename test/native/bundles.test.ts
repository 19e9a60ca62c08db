import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGIN } from '../../dev/testLogin';
import { BUILD_TIMEOUT_MS, REPOSITORY_DIRECTORY, runBuildTool } from './support';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dist');

beforeAll(() => void runBuildTool('npm', ['run', 'export']), BUILD_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  function readBundleFile(extension) {
    const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
    const name = readdirSync(directory).find((candidate) => candidate.endsWith(extension));
    return readFileSync(path.join(directory, name), 'utf8');
  }

  it('has modules from the entry, src/ and modules/ only', () => {
    const topLevelNames = JSON.parse(readBundleFile('.js.map'))
      .sources.filter((source) => source.startsWith('/'))
      .map((source) => source.split('/')[1]);

    expect(new Set(topLevelNames)).toEqual(new Set(['index.ts', 'src', 'modules', 'node_modules']));
  });

  it('has no test login', () => {
    expect(readBundleFile('.js').includes(TEST_LOGIN.password)).toBe(false);
  });

  it('has fonts and icons as its only assets', () => {
    const { fileMetadata } = JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/metadata.json`, 'utf8'));
    const extensions = fileMetadata[platform].assets.map(({ ext }) => ext);

    expect(new Set(extensions)).toEqual(new Set(['ttf', 'png']));
  });
});
