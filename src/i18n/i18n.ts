// Hermes has no Intl.PluralRules, which i18next looks for when it loads.
import 'intl-pluralrules';
import {getLocales} from 'expo-localization';
import i18n from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '../domain/language/language';
import type {Settings} from '../domain/settings/settings';
import {TRANSLATIONS} from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof TRANSLATIONS.fr};
  }
}

const findLanguage = (languageCode: string | null) => LANGUAGES.find((language) => language === languageCode);

/** The first of the device's languages that the app speaks. */
const getDeviceLanguage = (): Language =>
  getLocales()
    .map(({languageCode}) => findLanguage(languageCode))
    .find((language) => language !== undefined) ?? DEFAULT_LANGUAGE;

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {fr: {translation: TRANSLATIONS.fr}, en: {translation: TRANSLATIONS.en}},
  // Nothing here is HTML.
  interpolation: {escapeValue: false},
});

export {i18n};

export const applyLanguagePreference = async (preference: Settings['language']): Promise<void> => {
  await i18n.changeLanguage(preference === 'system' ? getDeviceLanguage() : preference);
};

export const getLanguage = (): Language => findLanguage(i18n.language) ?? DEFAULT_LANGUAGE;

/** The interface language; the component renders again when it changes. */
export const useLanguage = (): Language => findLanguage(useTranslation().i18n.language) ?? DEFAULT_LANGUAGE;
