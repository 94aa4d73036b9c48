import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FavoriteButton} from '../../components/FavoriteButton';
import {RecipePicture} from '../../components/RecipePicture';
import type {Recipe} from '../../domain/recipe/recipe';
import {useFavorite} from '../../redux/hooks/useFavorite';
import {radii, spacing} from '../../styles/tokens';

interface Props {
  recipe: Recipe;
  hasNote: boolean;
  onEditNote: () => void;
}

export const DonePage = ({recipe, hasNote, onEditNote}: Props) => {
  const {t} = useTranslation();
  const favoriteProps = useFavorite(recipe);
  return (
    <View style={styles.page}>
      <View style={styles.pictureFrame}>
        <RecipePicture recipe={recipe} iconSize={64} style={styles.picture} />
        <FavoriteButton {...favoriteProps} />
      </View>
      <AppText variant="labelLarge" color="primary" style={styles.centered}>
        {recipe.name}
      </AppText>
      <AppText role="heading" variant="displaySmall" style={styles.centered}>
        {t('cook.doneHeading')}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.centered}>
        {t('cook.doneMessage')}
      </AppText>
      <Button
        variant="tonal"
        icon="note-edit-outline"
        label={t(hasNote ? 'note.edit' : 'note.add')}
        onPress={onEditNote}
        style={styles.noteButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center', gap: spacing.xs},
  pictureFrame: {marginBottom: spacing.lg},
  picture: {width: '100%', aspectRatio: 1.4, borderRadius: radii.sheet},
  centered: {textAlign: 'center'},
  noteButton: {alignSelf: 'center', marginTop: spacing.lg},
});
