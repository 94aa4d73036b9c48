import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GlossaryEntry} from '../domain/glossary/glossary';
import {capitalizeText} from '../domain/text/capitalizeText';
import {useAppTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Sheet} from './Sheet';

interface Props {
  entry: GlossaryEntry;
  isVisible: boolean;
  onClose: () => void;
}

/** What a local ingredient is, and what can replace it. */
export const IngredientSheet = ({entry, isVisible, onClose}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <Sheet title={capitalizeText(entry.singular)} isVisible={isVisible} onClose={onClose}>
      <AppText variant="bodyLarge">{entry.explanation}</AppText>
      {entry.substitute !== null && (
        <View style={[styles.substitute, {backgroundColor: colors.secondaryContainer}]}>
          <View style={styles.substituteHeader}>
            <Icon name="swap-horizontal" size={20} color="onSecondaryContainer" />
            <AppText variant="titleSmall" color="onSecondaryContainer" style={styles.substituteTitle}>
              {t('ingredients.substitute')}
            </AppText>
          </View>
          <AppText color="onSecondaryContainer">{entry.substitute}</AppText>
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  substitute: {gap: spacing.xs, marginVertical: spacing.lg, padding: spacing.lg, borderRadius: radii.card},
  substituteHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  substituteTitle: {flex: 1},
});
