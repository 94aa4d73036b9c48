import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterEach(() => directories.splice(0).forEach((directory) => rmSync(directory, {recursive: true})));

/** A path in a new directory, which is deleted after the test. */
export const createDatabasePath = (): string => {
  const directory = mkdtempSync(path.join(tmpdir(), 'wadunu-'));
  directories.push(directory);
  return path.join(directory, 'wadunu.db');
};
