/** Returns undefined for text that is not JSON, which a foreign page may hold anywhere. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
