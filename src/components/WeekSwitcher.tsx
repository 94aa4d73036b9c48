import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatWeekDates} from '../domain/plan/formatDates';
import {getWeekStart, shiftWeek} from '../domain/plan/planDates';
import {useLanguage} from '../i18n/i18n';
import {MAX_BAR_FONT_SCALE} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useAnnouncement} from './useAnnouncement';

const NAMED_WEEKS = [
  {name: 'current', weekOffset: 0},
  {name: 'next', weekOffset: 1},
  {name: 'previous', weekOffset: -1},
] as const;

interface Props {
  weekStart: string;
  today: string;
  /** `undefined` while the week is unread. */
  dishCount: number | undefined;
  onWeekChange: (weekStart: string) => void;
}

/** The name and dates of a week, between the arrows to its neighbors. */
export const WeekSwitcher = ({weekStart, today, dishCount, onWeekChange}: Props) => {
  const {t} = useTranslation();
  const rangeText = formatWeekDates(weekStart, today, useLanguage());
  const currentWeekStart = getWeekStart(today);
  const namedWeek = NAMED_WEEKS.find(({weekOffset}) => shiftWeek(currentWeekStart, weekOffset) === weekStart);
  const countText =
    dishCount !== undefined && (dishCount === 0 ? t('plan.noDish') : t('plan.dishCount', {count: dishCount}));
  useAnnouncement(rangeText, {announcesOnMount: false});
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="onSurface"
        label={t('plan.previousWeek')}
        onPress={() => onWeekChange(shiftWeek(weekStart, -1))}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="titleMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
          {namedWeek ? t(`plan.weekName.${namedWeek.name}`) : rangeText}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}>
          {[namedWeek && rangeText, countText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        color="onSurface"
        label={t('plan.nextWeek')}
        onPress={() => onWeekChange(shiftWeek(weekStart, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  titles: {flex: 1},
  title: {textAlign: 'center'},
});
