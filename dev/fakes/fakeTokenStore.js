export function createFakeTokenStore(initialToken = null) {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async saveToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
