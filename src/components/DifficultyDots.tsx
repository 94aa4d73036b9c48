import {StyleSheet, View} from 'react-native';
import {DIFFICULTIES, type Difficulty} from '../domain/recipe/recipe';
import {useAppTheme} from '../styles/theme';
import {radii} from '../styles/tokens';

/** Decorative: the difficulty's name is in the label of whatever holds the dots. */
export const DifficultyDots = ({difficulty}: {difficulty: Difficulty}) => {
  const {colors} = useAppTheme();
  return (
    <View style={styles.dots}>
      {DIFFICULTIES.map((level) => (
        <View
          key={level}
          style={[styles.dot, {borderColor: colors.primary}, level <= difficulty && {backgroundColor: colors.primary}]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', gap: 3},
  dot: {width: 9, height: 9, borderRadius: radii.round, borderWidth: 1},
});
