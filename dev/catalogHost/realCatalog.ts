import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {CatalogFiles} from '../../scripts/catalog/catalogFiles';
import {MANIFEST_PATH, type ManifestContent} from '../../src/domain/catalog/manifest';

/** Builds `catalog/` in a child process, since Jest's phone presets resolve `yaml` to an ES module. */
export const buildRealCatalogFiles = (): CatalogFiles => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wadunu-catalog-'));
  try {
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/catalog/main.ts', '--output', outputDirectory], {
      cwd: path.join(__dirname, '../..'),
    });
    const readOutputFile = (file: string) => readFileSync(path.join(outputDirectory, file));
    const manifest = JSON.parse(readOutputFile(MANIFEST_PATH).toString()) as ManifestContent;
    const filePaths = [...manifest.files.map((file) => file.path), MANIFEST_PATH];
    return new Map(filePaths.map((file) => [file, readOutputFile(file)]));
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
};
