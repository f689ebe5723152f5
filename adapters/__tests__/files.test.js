// jest-expo backs expo-file-system with an in-memory file system.

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  clearCachedFiles,
  pickFile,
  revokeSharedFile,
  shareJsonFile,
  sharePdfFile,
} from '@/adapters/files';
import { SimulatedError } from '@/test/SimulatedError';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// This file runs on both presets.
const EXPECTED_BY_PLATFORM = {
  ios: { fileNamesAfterSharing: [], copyToCacheDirectory: false },
  android: { fileNamesAfterSharing: ['alcove.json'], copyToCacheDirectory: true },
};
const expected = EXPECTED_BY_PLATFORM[Platform.OS];

function createCachedFile(path, text = 'Private') {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ idempotent: true });
  file.write(text);
  return file;
}

function listCachedFileNames() {
  return Paths.cache.list().flatMap((directory) => directory.list().map((file) => file.name));
}

/** Returns an object that receives the shared file as it is while the share sheet is open. */
function captureSharedFile() {
  const sharedFile = {};
  shareAsync.mockImplementationOnce(async (uri, { mimeType }) => {
    const file = new File(uri);
    Object.assign(sharedFile, { name: file.name, text: await file.text(), mimeType });
  });
  return sharedFile;
}

function mockPickedFile(text) {
  const { uri } = createCachedFile('DocumentPicker/copy.txt', text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
}

afterEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.clearAllMocks();
});

describe('shareJsonFile', () => {
  it('shares the text under the given file name', async () => {
    const sharedFile = captureSharedFile();

    await shareJsonFile({ fileName: 'alcove.json', text: '{}' });

    expect(sharedFile).toEqual({ name: 'alcove.json', text: '{}', mimeType: 'application/json' });
  });

  it('keeps the file after the sheet closes on Android only', async () => {
    await shareJsonFile({ fileName: 'alcove.json', text: '{}' });

    expect(listCachedFileNames()).toEqual(expected.fileNamesAfterSharing);
  });

  it('deletes an earlier export', async () => {
    const earlierExport = createCachedFile('Exports/earlier.json');

    await shareJsonFile({ fileName: 'alcove.json', text: '{}' });

    expect(earlierExport.exists).toBe(false);
  });

  it('deletes a partly written file instead of sharing it', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      createCachedFile('Exports/alcove.json', '{');
      throw new SimulatedError('No space left on device');
    });

    const result = shareJsonFile({ fileName: 'alcove.json', text: '{}' });

    await expect(result).rejects.toThrow('No space left on device');
    expect(listCachedFileNames()).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('sharePdfFile', () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async () => createCachedFile('Print/random.pdf', '%PDF'));
  });

  it('renders the HTML unscaled on an A4 page with margins', async () => {
    await sharePdfFile({ fileName: 'summary.pdf', html: '<p>Summary</p>' });

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Summary</p>',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  });

  it('shares the PDF under the given file name', async () => {
    const sharedFile = captureSharedFile();

    await sharePdfFile({ fileName: 'summary.pdf', html: '' });

    expect(sharedFile).toEqual({ name: 'summary.pdf', text: '%PDF', mimeType: 'application/pdf' });
  });

  it('leaves no copy in the print directory', async () => {
    await sharePdfFile({ fileName: 'summary.pdf', html: '' });

    expect(listCachedFileNames()).not.toContain('random.pdf');
  });
});

describe('revokeSharedFile', () => {
  it('keeps the file of an open share sheet on Android only', async () => {
    createCachedFile('Exports/alcove.json');

    await revokeSharedFile();

    expect(listCachedFileNames()).toEqual(expected.fileNamesAfterSharing);
  });
});

describe('pickFile', () => {
  it('resolves to the result of readBlob', async () => {
    mockPickedFile('{}');

    const buffer = await pickFile((blob) => blob.arrayBuffer());

    expect(new TextDecoder().decode(buffer)).toBe('{}');
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await pickFile(jest.fn())).toBeNull();
  });

  it('requests a cache copy on Android only', async () => {
    mockPickedFile('{}');

    await pickFile(jest.fn());

    expect(getDocumentAsync).toHaveBeenCalledWith({
      copyToCacheDirectory: expected.copyToCacheDirectory,
    });
  });

  it('deletes the copy after reading it', async () => {
    mockPickedFile('{}');

    await pickFile(jest.fn());

    expect(listCachedFileNames()).toEqual([]);
  });

  it('deletes the copy when readBlob rejects', async () => {
    mockPickedFile('{}');

    const result = pickFile(() => Promise.reject(new SimulatedError('Read failed')));

    await expect(result).rejects.toThrow('Read failed');
    expect(listCachedFileNames()).toEqual([]);
  });
});

describe('clearCachedFiles', () => {
  it.each(['Exports', 'DocumentPicker', 'Print'])(
    'deletes the files in %s',
    async (directoryName) => {
      createCachedFile(`${directoryName}/private.txt`);

      await clearCachedFiles();

      expect(listCachedFileNames()).toEqual([]);
    },
  );

  it('keeps the cached files of other libraries', async () => {
    createCachedFile('Fonts/figtree.ttf');

    await clearCachedFiles();

    expect(listCachedFileNames()).toEqual(['figtree.ttf']);
  });
});
