/** Parses a stored value, and returns `fallback` if it is absent or not valid JSON. */
export function parseStoredJson(json, fallback) {
  try {
    return JSON.parse(json) ?? fallback;
  } catch {
    return fallback;
  }
}
