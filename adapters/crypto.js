import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

const SALT_BYTE_COUNT = 16;

export async function createSalt() {
  const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function computeSha256(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
