import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  const isCopied = await setStringAsync(text);
  if (!isCopied) {
    throw new Error('Clipboard.setStringAsync resolved to false');
  }
}
