import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const COMMENT_LINE_PATTERN = /^\s*(?:\/\/|\/?\*).*$/gm;
const NETWORK_API_PATTERN =
  /\b(?:fetch|fetchBaseQuery|XMLHttpRequest|WebSocket|EventSource|downloadFileAsync|create(?:Download|Upload)Task)\b/;

const listAppSources = () =>
  readdirSync(path.join(PROJECT_DIRECTORY, 'src'), {recursive: true, encoding: 'utf8'})
    .filter((sourcePath) => /(?<!\.test)\.tsx?$/.test(sourcePath))
    .map((sourcePath) => path.posix.join('src', ...sourcePath.split(path.sep)))
    .concat('index.ts');

const readCode = (sourcePath: string) =>
  readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), 'utf8').replace(COMMENT_LINE_PATTERN, '');

const findSources = (pattern: RegExp) =>
  listAppSources()
    .filter((sourcePath) => pattern.test(readCode(sourcePath)))
    .sort();

// Covers the code that the privacy acceptance test does not run, such as the device adapters and the error paths.
describe('the source of the app', () => {
  it('names a network API only in the Wikibooks client and the file store', () => {
    expect(findSources(NETWORK_API_PATTERN)).toEqual([
      'src/api/wikibooks/wikibooksSource.ts',
      'src/device/expoFileStore.ts',
    ]);
  });

  it('downloads files only in the catalog client', () => {
    expect(findSources(/\.downloadFile\(/)).toEqual(['src/api/catalogClient.ts']);
  });
});
