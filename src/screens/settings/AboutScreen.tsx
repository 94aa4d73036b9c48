import Constants from 'expo-constants';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconDisc} from '../../components/IconDisc';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {spacing} from '../../styles/tokens';
import {SettingsGroup} from './SettingsGroup';

const SECTIONS = ['privacy', 'recipes', 'credits'] as const;

export const AboutScreen = ({navigation}: StackScreenProps<'About'>) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.identity}>
          <IconDisc icon="pot-steam" size={88} />
          <AppText role="heading" variant="displaySmall" color="primary">
            {t('app.name')}
          </AppText>
          <AppText style={styles.nameOrigin}>{t('about.nameOrigin')}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('settings.version', {version: Constants.expoConfig?.version})}
          </AppText>
        </View>
        {SECTIONS.map((section) => (
          <SettingsGroup key={section} title={t(`about.${section}.title`)}>
            <AppText style={styles.body}>{t(`about.${section}.body`)}</AppText>
          </SettingsGroup>
        ))}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {gap: spacing.lg, padding: spacing.lg},
  identity: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
  nameOrigin: {textAlign: 'center'},
  body: {padding: spacing.lg},
});
