const URL_START = /https?:\/\/|(?<![\w@./-])(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}\//;
const URL_IN_TEXT = new RegExp(`(?:${URL_START.source})[^\\s<>"“”„«»\\p{So}]{1,2000}`, 'giu');
const TRAILING_PUNCTUATION = /[.,;:!?')\]…]{1,10}$/;

/** Lists the web links in `text`. A link without a scheme, such as "pin.it/abc", gets HTTPS. */
export function extractUrls(text: string): string[] {
  return (text.match(URL_IN_TEXT) ?? []).flatMap((match) => {
    const link = match.replace(TRAILING_PUNCTUATION, '');
    return URL.parse(/^https?:/i.test(link) ? link : `https://${link}`)?.href ?? [];
  });
}
