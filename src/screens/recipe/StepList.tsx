import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {formatDuration} from '../../domain/recipe/formatDuration';
import type {Step} from '../../domain/recipe/recipe';
import {useAppTheme} from '../../styles/theme';
import {MAX_BAR_FONT_SCALE, radii, spacing} from '../../styles/tokens';

export const StepList = memo(function StepList({steps}: {steps: Step[]}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View>
      <SectionHeader title={t('recipe.steps')} />
      {steps.map(({id, text, timerMin}, stepIndex) => (
        <View key={id} accessible style={styles.step}>
          <View style={[styles.number, {borderColor: colors.primary}]}>
            <AppText variant="titleSmall" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {stepIndex + 1}
            </AppText>
          </View>
          <View style={styles.body}>
            <AppText variant="bodyLarge">{text}</AppText>
            {timerMin !== null && (
              <View style={styles.timer}>
                <Icon name="timer-outline" size={16} />
                <AppText variant="bodySmall" color="onSurfaceVariant">
                  {formatDuration(timerMin)}
                </AppText>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.sm},
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  body: {flex: 1, gap: spacing.xs, paddingTop: spacing.xs},
  timer: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
