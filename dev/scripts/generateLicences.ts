// Writes the data of the Licences screen and THIRD_PARTY_NOTICES.md. The npm packages are the
// direct dependencies and those in the source maps of an export, whose directory is the argument.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Notice {
  name: string;
  licence: string;
  sourceUrl: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const NON_NPM_COMPONENTS = [
  ['libsmb2', 'LGPL-2.1-or-later', 'https://github.com/sahlberg/libsmb2', 'LGPL-2.1'],
  ['libVLC and VLCKit', 'LGPL-2.1-or-later', 'https://code.videolan.org/videolan', 'LGPL-2.1'],
  ['Mbed TLS', 'Apache-2.0', 'https://github.com/Mbed-TLS/mbedtls', 'Apache-2.0'],
  ['cpp-httplib', 'MIT', 'https://github.com/yhirose/cpp-httplib', 'cpp-httplib'],
  ['JSON for Modern C++', 'MIT', 'https://github.com/nlohmann/json', 'nlohmann-json'],
  ['Figtree', 'OFL-1.1', 'https://github.com/erikdkennedy/figtree', 'Figtree'],
] as const;

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function listBundledPackageDirectories(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => readJson<{ sources: string[] }>(join(exportDirectory, path)).sources)
    .flatMap(
      (source) => /(?:node_modules\/.*)?node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
    );
}

function readPackageNotice(directory: string): Notice {
  const { name, license = 'See source' } = readJson<PackageManifest>(
    join(directory, 'package.json'),
  );
  const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e(\.|$)/i.test(candidate));
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8') : `Licence: ${license}.`;
  return { name, licence: license, sourceUrl: `https://www.npmjs.com/package/${name}`, text };
}

/** Joins hard-wrapped lines, so that the text wraps at the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const exportDirectory = process.argv[2];
if (!exportDirectory || !existsSync(exportDirectory))
  throw new Error(`exportDirectory ${exportDirectory} does not exist`);

const directDependencies = Object.keys(
  readJson<PackageManifest>('package.json').dependencies ?? {},
);
const packageDirectories = new Set([
  ...directDependencies.map((name) => `node_modules/${name}`),
  ...listBundledPackageDirectories(exportDirectory),
]);
const packageNotices = new Map(
  [...packageDirectories].map(readPackageNotice).map((notice) => [notice.name, notice]),
);
const notices: Notice[] = [
  ...NON_NPM_COMPONENTS.map(([name, licence, sourceUrl, textName]) => ({
    name,
    licence,
    sourceUrl,
    text: readFileSync(`dev/licences/${textName}.txt`, 'utf8'),
  })),
  ...[...packageNotices.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
];

const texts = [...new Set(notices.map(({ text }) => unwrapParagraphs(text)))];
const packages = notices.map(({ text, ...notice }) => ({
  ...notice,
  textIndex: texts.indexOf(unwrapParagraphs(text)),
}));
writeFileSync(
  'src/screens/settings/licences.json',
  `${JSON.stringify({ packages, texts }, null, 2)}\n`,
);

writeFileSync(
  'THIRD_PARTY_NOTICES.md',
  `# Third-party notices

The app includes the components below. Their licence texts are in the app, under Settings >
Open-source licences. libsmb2 and libVLC are linked dynamically, as separate libraries that can be
replaced. The demo library's photographs are credited beside them in dev/ and are not in the app.

\`npm run generate:licences\` writes this file.

| Component | Licence |
| --- | --- |
${notices.map(({ name, licence, sourceUrl }) => `| [${name}](${sourceUrl}) | ${licence} |`).join('\n')}
`,
);
