export function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

export function createFakeTokenStore() {
  const tokenStore = {
    token: null,
    isLocked: false,

    async readToken() {
      if (tokenStore.isLocked) {
        throw new Error('The keychain is locked');
      }
      return tokenStore.token;
    },
    async writeToken(token) {
      tokenStore.token = token;
    },
    async clearToken() {
      tokenStore.token = null;
    },
  };
  return tokenStore;
}
