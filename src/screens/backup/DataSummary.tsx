import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import type {PersonalDataCounts} from '../../domain/backup/personalDataCounts';
import {useLanguage} from '../../i18n/i18n';
import {useAppTheme} from '../../styles/theme';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';

const COUNT_ROWS: {name: keyof PersonalDataCounts; icon: IconName}[] = [
  {name: 'recipeCount', icon: 'notebook-outline'},
  {name: 'draftCount', icon: 'pencil-outline'},
  {name: 'noteCount', icon: 'note-text-outline'},
  {name: 'favoriteCount', icon: 'heart-outline'},
  {name: 'planEntryCount', icon: 'calendar-text-outline'},
  {name: 'shoppingItemCount', icon: 'basket-outline'},
];

interface Props {
  title: string;
  counts: PersonalDataCounts;
  includesSettings: boolean;
}

/** Lists the kinds of data whose count is above zero. */
export const DataSummary = ({title, counts, includesSettings}: Props) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const {colors} = useAppTheme();
  const rows: {icon: IconName; label: string; value?: string}[] = COUNT_ROWS.filter(({name}) => counts[name] > 0).map(
    ({name, icon}) => ({icon, label: t(`backup.counts.${name}`), value: counts[name].toLocaleString(language)}),
  );
  if (includesSettings) {
    rows.push({icon: 'cog-outline', label: t('backup.settings')});
  }

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="titleSmall" color="primary" style={styles.title}>
        {title}
      </AppText>
      <Card>
        {rows.map(({icon, label, value}, index) => (
          <View
            key={label}
            accessible
            aria-label={value ? `${label}, ${value}` : label}
            style={[styles.row, index > 0 && styles.dividedRow, {borderColor: colors.outlineVariant}]}>
            <Icon name={icon} size={22} />
            <AppText variant="bodyLarge" style={styles.label}>
              {label}
            </AppText>
            {value ? (
              <AppText variant="titleMedium">{value}</AppText>
            ) : (
              <Icon name="check" size={20} color="onSurface" />
            )}
          </View>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.sm},
  title: {marginLeft: spacing.xs},
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  dividedRow: {borderTopWidth: 1},
  label: {flex: 1},
});
