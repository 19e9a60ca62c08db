import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runBuildTool } from './support';

registerDynamicLanguage({ swift, kotlin });

function listModuleFiles(extension) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', `modules/*.${extension}`];
  return runBuildTool('git', args).trim().split('\n');
}

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function listSyntaxErrors(language, source) {
  return parse(language, source)
    .root()
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { pattern: '$$NODE', regex: '^$' }] } })
    .map((node) => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`);
}

describe.each([
  ['swift', 'swift'],
  ['kotlin', 'kt'],
])('%s', (language, extension) => {
  it.each(listModuleFiles(extension))('parses %s', (file) => {
    const source = readFileSync(path.join(REPOSITORY_DIRECTORY, file), 'utf8');
    expect(listSyntaxErrors(language, source)).toEqual([]);
  });

  it.each(['class A {\n var size = f(1\n}\n', 'class A {\n var size = 1\n}}\n'])(
    'detects the unbalanced bracket in %j',
    (source) => expect(listSyntaxErrors(language, source)).not.toEqual([]),
  );
});

it.each(listModuleFiles('podspec'))('parses %s', (file) => {
  expect(runBuildTool('ruby', ['-c', file])).toContain('Syntax OK');
});
