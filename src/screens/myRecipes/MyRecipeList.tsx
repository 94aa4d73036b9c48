import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DiscardDraftDialog} from '../../components/DiscardDraftDialog';
import {DraftCard} from '../../components/DraftCard';
import {IconButton} from '../../components/IconButton';
import {RecipeCard} from '../../components/RecipeCard';
import {RecipePicture} from '../../components/RecipePicture';
import {SectionHeader} from '../../components/SectionHeader';
import {removeBlankRows} from '../../domain/editor/compareContent';
import type {EditorDraft} from '../../domain/editor/recipeForm';
import {useDiscardDraftMutation} from '../../redux/endpoints/ownRecipeEndpoints';
import {radii, spacing} from '../../styles/tokens';
import type {ListItem} from './buildListItems';

interface Props {
  items: ListItem[];
  header: ReactElement;
  onOpenDraft: (recipeId: string) => void;
  onOpenRecipe: (recipeId: string) => void;
}

export const MyRecipeList = ({items, header, onOpenDraft, onOpenRecipe}: Props) => {
  const {t} = useTranslation();
  const [discardDraft] = useDiscardDraftMutation();
  const [recipeIdToDiscard, setRecipeIdToDiscard] = useState<string | null>(null);

  const renderDraft = ({recipeId, photoPath, form}: EditorDraft) => {
    const name = form.name.trim() || t('draft.untitled');
    return (
      <DraftCard
        name={name}
        accessibilityLabel={t('draft.label', {name})}
        ingredientCount={removeBlankRows(form.ingredients).length}
        stepCount={removeBlankRows(form.steps).length}
        onPress={() => onOpenDraft(recipeId)}
        picture={<RecipePicture recipe={{photoPath, category: form.category}} iconSize={24} style={styles.picture} />}
        action={
          <IconButton
            icon="trash-can-outline"
            label={t('draft.discardLabel', {name})}
            onPress={() => setRecipeIdToDiscard(recipeId)}
          />
        }
      />
    );
  };

  const renderItem = (item: ListItem) => {
    switch (item.type) {
      case 'heading':
        return <SectionHeader title={t(`myRecipes.section.${item.sectionName}`)} />;
      case 'draft':
        return <View style={styles.cell}>{renderDraft(item.draft)}</View>;
      case 'recipe': {
        const draftNotice = item.hasDraft ? t('draft.pending') : undefined;
        return (
          <View style={styles.cell}>
            <RecipeCard recipe={item.recipe} onPress={onOpenRecipe} accessibilityHint={draftNotice}>
              {draftNotice && (
                <AppText variant="labelMedium" color="primary">
                  {draftNotice}
                </AppText>
              )}
            </RecipeCard>
          </View>
        );
      }
    }
  };

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({key}) => key}
        renderItem={({item}) => renderItem(item)}
        ListHeaderComponent={header}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      {recipeIdToDiscard !== null && (
        <DiscardDraftDialog
          hasSavedRecipe={false}
          onDiscard={() => void discardDraft(recipeIdToDiscard)}
          onClose={() => setRecipeIdToDiscard(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  cell: {paddingBottom: spacing.sm},
  picture: {width: 56, height: 56, borderRadius: radii.thumbnail},
});
