import type {Language} from '../language/language';
import {formatQuantity} from '../quantity/formatQuantity';

const BYTES_PER_TENTH_OF_MEGABYTE = 100_000;

/** The number alone, rounded up to a tenth so that a small file is never "0". */
export const formatMegabytes = (byteCount: number, language: Language): string =>
  formatQuantity(Math.ceil(byteCount / BYTES_PER_TENTH_OF_MEGABYTE) / 10, language);
