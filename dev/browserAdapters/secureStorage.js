/** Keeps a simulated phone's session token in localStorage. */
export function createBrowserSecureStorage({ deviceName }) {
  const key = `goldcrest/${deviceName}/token`;
  return {
    getToken: async () => localStorage.getItem(key),
    setToken: async token => localStorage.setItem(key, token),
    clearToken: async () => localStorage.removeItem(key),
  };
}
