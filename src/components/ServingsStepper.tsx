import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SERVINGS_RANGE} from '../domain/recipe/recipeLimits';
import {useAppTheme} from '../styles/theme';
import {radii} from '../styles/tokens';
import {IconButton} from './IconButton';
import {LiveText} from './LiveText';

interface Props {
  servings: number;
  onChange: (servings: number) => void;
}

export const ServingsStepper = ({servings, onChange}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View style={[styles.stepper, {borderColor: colors.outline}]}>
      <IconButton
        icon="minus"
        color="primary"
        label={t('servings.decrease')}
        disabled={servings <= SERVINGS_RANGE.min}
        onPress={() => onChange(servings - 1)}
      />
      <LiveText variant="labelLarge" style={styles.count}>
        {t('servings.count', {count: servings})}
      </LiveText>
      <IconButton
        icon="plus"
        color="primary"
        label={t('servings.increase')}
        disabled={servings >= SERVINGS_RANGE.max}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  // Wide enough for two digits, so that the buttons stay under the thumb.
  count: {minWidth: 98, flexShrink: 1, textAlign: 'center'},
});
