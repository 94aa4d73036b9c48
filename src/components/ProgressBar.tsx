import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {radii} from '../styles/tokens';

interface Props {
  /** For screen readers. */
  label: string;
  value: number;
  maxValue: number;
}

export const ProgressBar = ({label, value, maxValue}: Props) => {
  const {colors} = useAppTheme();
  const percentage = maxValue > 0 ? Math.round((100 * value) / maxValue) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, {backgroundColor: colors.outlineVariant}]}>
      <View style={[styles.track, {width: `${percentage}%`, backgroundColor: colors.primary}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radii.round, overflow: 'hidden'},
});
