export const capitalizeText = (text: string): string => text.replace(/^./, (letter) => letter.toUpperCase());
