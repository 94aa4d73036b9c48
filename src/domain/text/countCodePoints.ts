/** The length that users are told about: an emoji outside the BMP counts once, not twice as in `String.length`. */
export const countCodePoints = (text: string): number => Array.from(text).length;
