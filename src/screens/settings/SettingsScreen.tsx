import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Screen} from '../../components/Screen';
import {LANGUAGES} from '../../domain/language/language';
import {SERVINGS_RANGE} from '../../domain/recipe/recipeLimits';
import {LANGUAGE_PREFERENCES, THEME_PREFERENCES} from '../../domain/settings/settings';
import type {StackScreenProps} from '../../navigation/routes';
import {spacing} from '../../styles/tokens';
import {CatalogUpdateRow} from './CatalogUpdateRow';
import {ChoiceRow} from './ChoiceRow';
import {DeleteDataRow} from './DeleteDataRow';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';
import {VoiceRateRow} from './VoiceRateRow';

const HOUSEHOLD_SIZES = [null, ...Array.from({length: SERVINGS_RANGE.max}, (_, index) => index + 1)];

export const SettingsScreen = ({navigation}: StackScreenProps<'Settings'>) => {
  const {t} = useTranslation();
  const openBackup = () => navigation.navigate('Backup');
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={styles.page}>
        <SettingsGroup title={t('settings.groups.voice')}>
          <VoiceRateRow />
          <ChoiceRow
            settingKey="voiceLang"
            icon="account-voice"
            label={t('settings.voiceLanguage')}
            values={LANGUAGES}
            formatValue={(language) => t(`languageName.${language}`)}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.app')}>
          <ChoiceRow
            settingKey="householdSize"
            icon="account-group-outline"
            label={t('settings.householdSize')}
            values={HOUSEHOLD_SIZES}
            formatValue={(count) => (count === null ? t('settings.householdSizeUnset') : t('servings.count', {count}))}
          />
          <ChoiceRow
            settingKey="language"
            icon="translate"
            label={t('settings.language')}
            values={LANGUAGE_PREFERENCES}
            formatValue={(language) =>
              t(language === 'system' ? 'settings.systemLanguage' : `languageName.${language}`)
            }
          />
          <ChoiceRow
            settingKey="theme"
            icon="theme-light-dark"
            label={t('settings.theme')}
            values={THEME_PREFERENCES}
            formatValue={(theme) => t(`settings.themes.${theme}`)}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.catalog')}>
          <CatalogUpdateRow />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.data')}>
          <SettingsRow icon="export-variant" label={t('settings.backUp')} onPress={openBackup} />
          <SettingsRow
            icon="backup-restore"
            label={t('settings.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
          <DeleteDataRow onBackUp={openBackup} />
        </SettingsGroup>
        <SettingsGroup title={t('app.name')}>
          <SettingsRow
            icon="information-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {gap: spacing.lg, padding: spacing.lg},
});
