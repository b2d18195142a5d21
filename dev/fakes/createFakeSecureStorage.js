/** In-memory `platform.secureStorage`. `secrets` is the backing Map. */
export function createFakeSecureStorage() {
  const secrets = new Map();
  return {
    secrets,
    getSecret: async key => secrets.get(key) ?? null,
    async setSecret(key, text) {
      secrets.set(key, text);
    },
    async deleteSecret(key) {
      secrets.delete(key);
    },
  };
}
