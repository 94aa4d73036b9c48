import en from './en.json';
import fr from './fr.json';

export const TRANSLATIONS = {fr, en};
