/** The words of `text` as written and the separators between them, which join to `text`. */
export const splitAtWords = (text: string): string[] =>
  text.split(/([\p{L}\p{N}\p{M}]+)/u).filter((token) => token !== '');
