import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {RecipePicture} from '../../components/RecipePicture';
import {Touchable} from '../../components/Touchable';
import type {Proposal} from '../../domain/plan/proposeMeals';
import {formatDuration} from '../../domain/recipe/formatDuration';
import {formatSlotLabel} from '../../i18n/formatSlotLabel';
import {radii, spacing} from '../../styles/tokens';

// In dp at the default text size. On a narrower screen the buttons stack, to leave room for the name.
const MIN_WIDTH_FOR_BUTTON_ROW = 340;

interface Props {
  proposal: Proposal;
  onPress: () => void;
  onRedraw: () => void;
  onToggleDropped: () => void;
}

export const ProposalRow = ({proposal, onPress, onRedraw, onToggleDropped}: Props) => {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const {slot, main, side, isDropped} = proposal;
  const slotLabel = formatSlotLabel(proposal);
  const slotText = [t(`mealSlot.${slot}`), main.totalMin > 0 && formatDuration(main.totalMin)].filter(Boolean);
  const sideText = side && t('proposal.withSide', {recipeName: side.name});
  const detailText = isDropped ? t('proposal.dropped') : sideText;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[main.name, detailText, slotLabel].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.dish}>
        <RecipePicture recipe={main} iconSize={24} style={[styles.picture, isDropped && styles.droppedPicture]} />
        <View aria-live="polite" style={styles.caption}>
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {slotText.join(' · ')}
          </AppText>
          <AppText
            variant="titleSmall"
            color={isDropped ? 'onSurfaceVariant' : 'onSurface'}
            style={isDropped && styles.droppedName}>
            {main.name}
          </AppText>
          {detailText && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {detailText}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={width / fontScale >= MIN_WIDTH_FOR_BUTTON_ROW && styles.buttonRow}>
        <IconButton
          icon="shuffle-variant"
          color="primary"
          label={t('proposal.redraw', {slotLabel})}
          onPress={onRedraw}
        />
        <IconButton
          icon={isDropped ? 'undo-variant' : 'close'}
          label={t(isDropped ? 'proposal.restore' : 'proposal.drop', {slotLabel})}
          onPress={onToggleDropped}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  dish: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm, paddingRight: 0},
  picture: {width: 56, height: 56, borderRadius: radii.thumbnail},
  droppedPicture: {opacity: 0.35},
  caption: {flex: 1},
  droppedName: {textDecorationLine: 'line-through'},
  buttonRow: {flexDirection: 'row'},
});
