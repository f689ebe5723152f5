function hashPin(crypto, salt, pin) {
  return crypto.computeSha256(salt + pin);
}

/** Resolves to `{ salt, hash }` for `pin`. `crypto` is the crypto adapter. */
export async function createPinCredential(crypto, pin) {
  const salt = await crypto.createSalt();
  return { salt, hash: await hashPin(crypto, salt, pin) };
}

/** Resolves to whether `credential` was created from `pin`. */
export async function matchesPinCredential(crypto, credential, pin) {
  return (await hashPin(crypto, credential.salt, pin)) === credential.hash;
}
