import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Touchable} from './Touchable';

interface Props {
  name: string;
  ingredientCount: number;
  stepCount: number;
  onPress: () => void;
  accessibilityLabel?: string;
  picture?: ReactNode;
  /** A button at the end of the row. */
  action?: ReactNode;
}

/** A list row for a recipe that is not saved yet, and so may have no time or difficulty. */
export const DraftCard = ({name, ingredientCount, stepCount, onPress, accessibilityLabel, picture, action}: Props) => {
  const {t} = useTranslation();
  const summary = `${t('draft.ingredientCount', {count: ingredientCount})} · ${t('draft.stepCount', {count: stepCount})}`;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={accessibilityLabel ?? name}
        accessibilityHint={summary}
        onPress={onPress}
        style={styles.row}>
        {picture}
        <View style={styles.caption}>
          <AppText variant="titleMedium" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {summary}
          </AppText>
        </View>
      </Touchable>
      {action}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.sm, borderRadius: radii.card},
  caption: {flex: 1, gap: 2, paddingLeft: spacing.md, paddingVertical: spacing.xs},
});
