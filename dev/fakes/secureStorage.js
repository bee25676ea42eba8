/** An in-memory keychain. While it is locked, every call rejects. */
export function createFakeSecureStorage({ token: initialToken = null } = {}) {
  let token = initialToken;
  let isLocked = false;

  function checkUnlocked() {
    if (isLocked) {
      throw new Error('The keychain is locked.');
    }
  }

  async function setToken(nextToken) {
    checkUnlocked();
    token = nextToken;
  }

  return {
    async getToken() {
      checkUnlocked();
      return token;
    },
    setToken,
    clearToken: () => setToken(null),
    setLocked(value) {
      isLocked = value;
    },
  };
}
