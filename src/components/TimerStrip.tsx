import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {RecipeTimer, TimerState} from '../domain/timer/timer';
import {useAppTheme} from '../styles/theme';
import {MAX_BAR_FONT_SCALE, radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TimerDigits} from './TimerDigits';
import {Touchable} from './Touchable';

export const TIMER_STRIP_HEIGHT = 56;

const STATE_ICONS: Record<TimerState, IconName> = {
  running: 'timer-outline',
  paused: 'pause',
  done: 'bell-ring-outline',
};

interface Props {
  timers: RecipeTimer[];
  /** While every timer is of this recipe, its name is left out. */
  displayedRecipeId?: string;
  onTimerPress: (timer: RecipeTimer) => void;
}

export const TimerStrip = ({timers, displayedRecipeId, onTimerPress}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  if (timers.length === 0) {
    return null;
  }
  const needsRecipeName = timers.some(({recipeId}) => recipeId !== displayedRecipeId);
  const textProps = {color: 'onSecondaryContainer', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE} as const;
  return (
    <View style={{backgroundColor: colors.secondaryContainer}}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        {timers.map((timer) => (
          <Touchable
            key={timer.id}
            aria-label={t(`timer.stripLabel.${timer.state}`, {
              recipeName: timer.recipeName,
              stepNumber: timer.stepIndex + 1,
            })}
            onPress={() => onTimerPress(timer)}
            style={styles.target}>
            <View style={[styles.pill, {backgroundColor: colors.surface}]}>
              <Icon name={STATE_ICONS[timer.state]} size={18} color="onSecondaryContainer" />
              <TimerDigits timer={timer} variant="labelLarge" {...textProps} />
              {needsRecipeName && (
                <AppText variant="bodySmall" numberOfLines={1} style={styles.recipeName} {...textProps}>
                  {timer.recipeName}
                </AppText>
              )}
              <AppText variant="bodySmall" {...textProps}>
                {needsRecipeName ? `· ${timer.stepIndex + 1}` : t('timer.shortStep', {stepNumber: timer.stepIndex + 1})}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  target: {paddingVertical: spacing.xs, borderRadius: radii.sheet},
  pill: {
    minHeight: TIMER_STRIP_HEIGHT - 4 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
  },
  recipeName: {maxWidth: 104, marginLeft: 2},
});
