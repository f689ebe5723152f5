/** Resolves to `{ salt, hash }` for `pin`. `crypto` is the crypto adapter. */
export async function createPinCredential(crypto, pin) {
  const salt = await crypto.createSalt();
  return { salt, hash: await crypto.computeSha256(salt + pin) };
}
