import {MAX_CATALOG_BYTE_COUNT, MAX_IMAGE_BYTE_COUNT} from './catalogLimits';
import {parseManifest} from './manifest';

const SHA256 = 'a'.repeat(64);

const buildFile = (path: string, byteCount = 100) => ({path, byteCount, sha256: SHA256});
const buildManifest = (...files: object[]) => ({version: 1, files: [buildFile('catalog.json'), ...files]});

describe('parseManifest', () => {
  it.each(['webp', 'jpg'])('finds a .%s picture by recipe id and names it by its hash', (extension) => {
    const manifest = parseManifest(buildManifest(buildFile(`images/amiwo.${extension}`, MAX_IMAGE_BYTE_COUNT)));

    expect(manifest.imagesByRecipeId.get('amiwo')?.fileName).toBe(`${SHA256}.${extension}`);
  });

  it('ignores unknown fields and files', () => {
    const manifest = parseManifest({...buildManifest(buildFile('videos/amiwo.mp4', 1e9)), signature: ''});

    expect(manifest).toEqual({version: 1, catalogFile: buildFile('catalog.json'), imagesByRecipeId: new Map()});
  });

  it.each([
    '../a.webp',
    'images/../../a.webp',
    '/a.webp',
    'images/%2e%2e',
    'images\\a.webp',
    'https://a.invalid/a',
    '',
  ])('rejects the path "%s"', (path) => {
    expect(() => parseManifest(buildManifest(buildFile(path)))).toThrow('files[1].path');
  });

  it.each([
    ['no catalog.json', {version: 1, files: []}, 'corrupt'],
    ['a hash that is a path', buildManifest({...buildFile('images/a.webp'), sha256: '../a'}), 'corrupt'],
    ['an oversize catalog', {version: 1, files: [buildFile('catalog.json', MAX_CATALOG_BYTE_COUNT + 1)]}, 'tooLarge'],
    ['an oversize picture', buildManifest(buildFile('images/a.webp', MAX_IMAGE_BYTE_COUNT + 1)), 'tooLarge'],
  ])('rejects %s', (_description, content, reason) => {
    expect(() => parseManifest(content)).toThrow(expect.objectContaining({reason}));
  });
});
