import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const SHARE_DIRECTORY_NAME = 'Exports';
// expo-document-picker and expo-print never delete what they write to their cache directories.
const CACHE_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const JSON_FILE_TYPE = { mimeType: 'application/json', UTI: 'public.json' };
const PDF_FILE_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

// Lengths are in points. Without `textZoom`, Android can apply the system's font scale to the page.
const A4_PRINT_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  textZoom: 100,
};

/** Deletes every file that sharing, printing or picking has left in the cache. */
export async function clearCachedFiles() {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}

async function createShareableFile(fileName, writeFile) {
  await clearCachedFiles();
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  try {
    file.parentDirectory.create();
    await writeFile(file);
    return file;
  } catch (error) {
    // Writes are not atomic, so a failure can leave a partial file.
    await clearCachedFiles();
    throw error;
  }
}

/** Deletes the shared file on iOS. On Android, the receiving app can read it at any later time. */
export async function revokeSharedFile() {
  if (Platform.OS === 'ios') {
    await clearCachedFiles();
  }
}

async function shareFile(file, fileType) {
  try {
    await shareAsync(file.uri, fileType);
  } finally {
    await revokeSharedFile();
  }
}

/** Opens the share sheet. It resolves the same way whether the user shares or cancels. */
export async function shareJsonFile({ fileName, text }) {
  const file = await createShareableFile(fileName, (destination) => destination.write(text));
  await shareFile(file, JSON_FILE_TYPE);
}

/**
 * Renders `html` as an A4 PDF and opens the share sheet, like `shareJsonFile`. Android ignores the
 * `margins` option, so `html` must also set a margin in an `@page` rule.
 */
export async function sharePdfFile({ fileName, html }) {
  const file = await createShareableFile(fileName, async (destination) => {
    const { uri } = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
    await new File(uri).move(destination);
  });
  await shareFile(file, PDF_FILE_TYPE);
}

/**
 * Opens the system file picker. Resolves to the result of `readBlob(blob)` for the chosen file, or to
 * `null` if the user cancels. Any MIME type can be chosen, because other apps relabel files.
 */
export async function pickFile(readBlob) {
  // iOS always returns a copy. Without this option, Android would return the user's original.
  const { canceled, assets } = await getDocumentAsync({
    copyToCacheDirectory: Platform.OS === 'android',
  });
  if (canceled) {
    return null;
  }
  const temporaryCopy = new File(assets[0].uri);
  try {
    return await readBlob(temporaryCopy);
  } finally {
    temporaryCopy.delete();
  }
}
