export function createFakePageFetcher() {
  return { setPages: (pages) => undefined };
}
