import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {FavoriteButton} from '../../components/FavoriteButton';
import {MessageState} from '../../components/MessageState';
import {PictureTile} from '../../components/PictureTile';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import type {RecipeSummary} from '../../domain/recipe/recipe';
import type {TabScreenProps} from '../../navigation/routes';
import {useGetFavoritesQuery} from '../../redux/endpoints/favoriteEndpoints';
import {useFavorite} from '../../redux/hooks/useFavorite';
import {spacing} from '../../styles/tokens';

const FavoriteTile = ({recipe, onPress}: {recipe: RecipeSummary; onPress: (recipeId: string) => void}) => (
  <View style={styles.cell}>
    <View>
      <PictureTile recipe={recipe} onPress={onPress} pictureAspectRatio={1.05} />
      <FavoriteButton {...useFavorite(recipe)} />
    </View>
  </View>
);

export const FavoritesScreen = ({navigation}: TabScreenProps<'Favorites'>) => {
  const {t} = useTranslation();
  const favoritesQuery = useGetFavoritesQuery();
  const favorites = favoritesQuery.data;

  const renderContent = () => {
    if (!favorites) {
      return <QueryPlaceholder query={favoritesQuery} />;
    }
    if (favorites.length === 0) {
      return (
        <MessageState icon="heart-outline" title={t('favorites.emptyTitle')} message={t('favorites.emptyMessage')}>
          <Button icon="magnify" label={t('favorites.findRecipe')} onPress={() => navigation.navigate('Search')} />
        </MessageState>
      );
    }
    return (
      <FlatList
        data={favorites}
        numColumns={2}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <FavoriteTile recipe={item} onPress={(recipeId) => navigation.navigate('Recipe', {recipeId})} />
        )}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.grid}
      />
    );
  };

  return <Screen title={t('favorites.title')}>{renderContent()}</Screen>;
};

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: {padding: spacing.lg - CELL_PADDING},
  cell: {width: '50%', padding: CELL_PADDING},
});
