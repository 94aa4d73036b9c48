import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

// Beyond this, gaps would leave no room for the segments.
const MAX_SEPARATED_STEP_COUNT = 20;

/** Decorative: the app bar's title says the same. */
export const StepProgress = ({stepCount, pageIndex}: {stepCount: number; pageIndex: number}) => {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.bar, stepCount <= MAX_SEPARATED_STEP_COUNT && styles.separated]}>
      {Array.from({length: stepCount}, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[styles.segment, {backgroundColor: stepIndex <= pageIndex ? colors.primary : colors.outlineVariant}]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md},
  separated: {gap: spacing.xs},
  segment: {flex: 1, height: 6, borderRadius: radii.round},
});
