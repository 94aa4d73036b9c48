import {parseISO} from 'date-fns/parseISO';
import type {Language} from '../../domain/language/language';

/** "11 janvier 2027" or "January 11, 2027", for a local `YYYY-MM-DD`. A backup may be years old. */
export const formatFullDate = (date: string, language: Language): string =>
  parseISO(date).toLocaleDateString(language, {day: 'numeric', month: 'long', year: 'numeric'});
