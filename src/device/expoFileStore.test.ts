import {fetch} from 'expo/fetch';
import {bytesByUri, Directory, File, openHandleUris, Paths, resetFileSystem} from '../../test/fakes/expoFileSystemMock';
import {expoFileStore as files} from './expoFileStore';

jest.mock('expo/fetch', () => ({fetch: jest.fn()}));
jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/expoFileSystemMock'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual<typeof import('node:crypto')>('node:crypto').subtle.digest(algorithm, bytes),
}));

const ABC_BYTES = Uint8Array.of(97, 98, 99);

beforeEach(() => {
  resetFileSystem();
  jest.restoreAllMocks();
});

describe('paths', () => {
  it('resolves a path against the documents directory', () => {
    expect(files.getUri('photos/a.jpg')).toBe('file:///documents/photos/a.jpg');
  });

  it('lists the files of a directory as relative paths, without subdirectories', async () => {
    await files.writeBytes('catalog/a.webp', ABC_BYTES);
    await files.writeBytes('catalog/nested/b.webp', ABC_BYTES);

    expect(await files.listFiles('catalog')).toEqual(['catalog/a.webp']);
  });

  it('lists nothing in a missing directory', async () => {
    expect(await files.listFiles('catalog')).toEqual([]);
  });

  it.each([
    ['photos/empty.jpg', 0],
    ['photos/missing.jpg', null],
  ])('gives the byte count of %s as %p', async (path, expected) => {
    await files.writeBytes('photos/empty.jpg', new Uint8Array());

    expect(await files.getByteCount(path)).toBe(expected);
  });
});

describe('reading and writing', () => {
  it('replaces the content of an existing file', async () => {
    await files.writeBytes('temporary/a', Uint8Array.of(1, 2, 3, 4));

    await files.writeBytes('temporary/a', ABC_BYTES);

    expect(await files.readText('temporary/a')).toBe('abc');
  });

  it('closes the file when a write fails', async () => {
    const close = jest.fn();
    const writeBytes = () => {
      throw new Error('ENOSPC');
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue({offset: 0, readBytes: jest.fn(), writeBytes, close});

    await expect(files.writeBytes('temporary/a', ABC_BYTES)).rejects.toThrow('ENOSPC');

    expect(close).toHaveBeenCalledTimes(1);
  });

  it('appends chunks in order', async () => {
    const writer = await files.openWriter('temporary/a');

    await writer.append(Uint8Array.of(97));
    await writer.append(Uint8Array.of(98, 99));
    await writer.close();

    expect(await files.readBytes('temporary/a')).toEqual(ABC_BYTES);
    expect(openHandleUris.size).toBe(0);
  });

  it('reads ranges in any order', async () => {
    await files.writeBytes('temporary/a', ABC_BYTES);
    const reader = await files.openReader('temporary/a');

    const ranges = [await reader.read(2, 10), await reader.read(0, 2)];
    await reader.close();

    expect(reader.byteCount).toBe(3);
    expect(ranges).toEqual([Uint8Array.of(99), Uint8Array.of(97, 98)]);
    expect(openHandleUris.size).toBe(0);
  });

  it.each(['readBytes', 'readText', 'openReader', 'hashFile'] as const)('%s rejects a missing file', async (method) => {
    await expect(files[method]('temporary/missing')).rejects.toThrow('does not exist');
  });

  it('hashes the bytes, with two digits for each byte of the digest', async () => {
    await files.writeBytes('temporary/a', ABC_BYTES);

    const hash = await files.hashFile('temporary/a');

    expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  });
});

describe.each([
  ['copyFile', 3],
  ['moveFile', null],
] as const)('%s', (method, expectedSourceByteCount) => {
  it('creates the destination directory', async () => {
    await files.writeBytes('temporary/a', ABC_BYTES);

    await files[method]('temporary/a', 'catalog/b');

    expect(await files.readText('catalog/b')).toBe('abc');
    expect(await files.getByteCount('temporary/a')).toBe(expectedSourceByteCount);
  });

  it('replaces the destination', async () => {
    await files.writeBytes('temporary/a', ABC_BYTES);
    await files.writeBytes('catalog/b', Uint8Array.of(1));

    await files[method]('temporary/a', 'catalog/b');

    expect(await files.readText('catalog/b')).toBe('abc');
  });
});

describe('deleting', () => {
  it.each([
    ['deleteFile', 'photos/a.jpg'],
    ['deleteDirectory', 'photos'],
  ] as const)('%s removes only %s', async (method, path) => {
    await files.writeBytes('photos/a.jpg', ABC_BYTES);
    await files.writeBytes('catalog/b.webp', ABC_BYTES);

    await files[method](path);

    expect([...bytesByUri.keys()]).toEqual(['file:///documents/catalog/b.webp']);
  });

  it.each(['deleteFile', 'deleteDirectory'] as const)('%s ignores a missing path', async (method) => {
    await expect(files[method]('missing')).resolves.toBeUndefined();
  });

  it('empties the cache directory without deleting it', async () => {
    new Directory(Paths.cache, 'ImagePicker').create();
    new File(Paths.cache, 'ImagePicker/a.heic').create();
    new File(Paths.cache, 'b.jpg').create();

    await files.clearCache();

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('downloadFile', () => {
  const FILE_URL = 'https://catalog.invalid/catalog/manifest.json';
  const {signal} = new AbortController();

  const mockChunkedResponse = (status: number, chunkTexts: string[]) => {
    const chunks = chunkTexts.map((text) => new TextEncoder().encode(text)).values();
    const body = {getReader: () => ({read: () => Promise.resolve(chunks.next())})};
    jest.mocked(fetch).mockResolvedValue({ok: status === 200, status, body} as Awaited<ReturnType<typeof fetch>>);
  };

  it('passes the signal, and uses neither cookies nor the HTTP cache', async () => {
    mockChunkedResponse(200, []);

    await files.downloadFile(FILE_URL, 'temporary/a', {signal, onProgress: jest.fn()});

    expect(fetch).toHaveBeenLastCalledWith(FILE_URL, {
      headers: {'Cache-Control': 'no-store'},
      credentials: 'omit',
      signal,
    });
  });

  it('replaces a partial file with the whole body', async () => {
    await files.writeBytes('temporary/a', ABC_BYTES);
    mockChunkedResponse(200, ['ga', 'ri']);

    await files.downloadFile(FILE_URL, 'temporary/a', {signal, onProgress: jest.fn()});

    expect(await files.readText('temporary/a')).toBe('gari');
  });

  it('reports the byte count received so far', async () => {
    const onProgress = jest.fn();
    mockChunkedResponse(200, ['gbo', 'ma']);

    await files.downloadFile(FILE_URL, 'temporary/a', {signal, onProgress});

    expect(onProgress.mock.calls).toEqual([[3], [5]]);
  });

  it('rejects when the host refuses', async () => {
    mockChunkedResponse(503, ['Service unavailable']);

    await expect(files.downloadFile(FILE_URL, 'temporary/a', {signal, onProgress: jest.fn()})).rejects.toThrow('503');
  });
});
