import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {inspectExport} from './inspectExport';

let exportDirectory: string;

const writeExportFile = (fileName: string, content: string) =>
  writeFileSync(path.join(exportDirectory, fileName), content);

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'wadunu-export-'));
  const fileMetadata = {
    android: {bundle: 'android.hbc', assets: [{path: 'font'}, {path: 'image'}, {path: 'image'}]},
    ios: {bundle: 'ios.hbc', assets: []},
  };
  writeExportFile('metadata.json', JSON.stringify({fileMetadata}));
  writeExportFile('android.hbc', 'x'.repeat(100));
  writeExportFile('android.hbc.map', JSON.stringify({sources: ['/index.ts', '/dev/index.ts']}));
  writeExportFile('ios.hbc', 'x');
  writeExportFile('font', 'x'.repeat(20));
  writeExportFile('image', 'x'.repeat(3));
});

afterEach(() => rmSync(exportDirectory, {recursive: true}));

describe('inspectExport', () => {
  it('measures the bytecode and each distinct asset', () => {
    expect(inspectExport(exportDirectory, 'android')).toMatchObject({bytecodeByteCount: 100, assetByteCount: 23});
  });

  it('reports the leaked sources of the platform', () => {
    expect(inspectExport(exportDirectory, 'android').leakedSources).toEqual(['dev/index.ts']);
  });

  it('throws when the source map is missing', () => {
    expect(() => inspectExport(exportDirectory, 'ios')).toThrow('ios.hbc.map');
  });
});
