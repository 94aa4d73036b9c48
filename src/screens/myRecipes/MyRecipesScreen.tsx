import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {MessageState} from '../../components/MessageState';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {createId} from '../../device/createId';
import type {TabScreenProps} from '../../navigation/routes';
import {useGetDraftsQuery, useGetOwnRecipesQuery} from '../../redux/endpoints/ownRecipeEndpoints';
import {spacing} from '../../styles/tokens';
import {buildListItems} from './buildListItems';
import {MyRecipeList} from './MyRecipeList';

export const MyRecipesScreen = ({navigation}: TabScreenProps<'MyRecipes'>) => {
  const {t} = useTranslation();
  const recipesQuery = useGetOwnRecipesQuery();
  const draftsQuery = useGetDraftsQuery();

  const openEditor = (recipeId: string) => navigation.navigate('RecipeEditor', {recipeId});
  const writeProps = {icon: 'pencil-outline', onPress: () => openEditor(createId())} as const;
  const pasteProps = {icon: 'content-paste', onPress: () => navigation.navigate('PasteRecipe')} as const;
  const onlineButton = (
    <Button
      variant="text"
      icon="web"
      label={t('onlineSearch.title')}
      onPress={() => navigation.navigate('OnlineSearch')}
    />
  );

  const renderContent = () => {
    if (!recipesQuery.data || !draftsQuery.data) {
      return <QueryPlaceholder query={recipesQuery.data ? draftsQuery : recipesQuery} />;
    }
    const items = buildListItems({...recipesQuery.data, drafts: draftsQuery.data});
    if (items.length === 0) {
      return (
        <MessageState icon="pot-steam-outline" title={t('myRecipes.emptyTitle')} message={t('myRecipes.emptyMessage')}>
          <Button {...writeProps} label={t('myRecipes.write')} />
          <Button {...pasteProps} variant="outlined" label={t('paste.title')} />
          {onlineButton}
        </MessageState>
      );
    }
    const header = (
      <View style={styles.header}>
        <View style={styles.actions}>
          <Button
            {...writeProps}
            label={t('myRecipes.writeShort')}
            accessibilityLabel={t('myRecipes.write')}
            style={styles.action}
          />
          <Button
            {...pasteProps}
            variant="tonal"
            label={t('myRecipes.pasteShort')}
            accessibilityLabel={t('paste.title')}
            style={styles.action}
          />
        </View>
        {onlineButton}
      </View>
    );
    return (
      <MyRecipeList
        items={items}
        header={header}
        onOpenDraft={openEditor}
        onOpenRecipe={(recipeId) => navigation.navigate('Recipe', {recipeId})}
      />
    );
  };

  return <Screen title={t('myRecipes.title')}>{renderContent()}</Screen>;
};

const styles = StyleSheet.create({
  header: {gap: spacing.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
