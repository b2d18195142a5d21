const KEY_BIT_COUNT = 256;

export const keyDerivation = {
  async deriveKey({password, salt, iterationCount}) {
    const passwordKey = await crypto.subtle.importKey(
      'raw',
      new TextEncoder().encode(password),
      'PBKDF2',
      false,
      ['deriveBits'],
    );
    const keyBits = await crypto.subtle.deriveBits(
      {name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount},
      passwordKey,
      KEY_BIT_COUNT,
    );
    return new Uint8Array(keyBits);
  },
};
