import { getDocumentAsync } from 'expo-document-picker';

function downloadFile(fileName, text, mimeType) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** The preview writes no cached files. */
export async function clearCachedFiles() {}

/** A download cannot be revoked. */
export async function revokeSharedFile() {}

export async function shareJsonFile({ fileName, text }) {
  downloadFile(fileName, text, 'application/json');
}

/** Downloads the HTML source, because a page cannot render a PDF without the print dialog. */
export async function sharePdfFile({ fileName, html }) {
  downloadFile(fileName.replace(/\.pdf$/, '.html'), html, 'text/html');
}

export async function pickFile(readBlob) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : readBlob(assets[0].file);
}
