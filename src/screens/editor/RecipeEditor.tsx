import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppBarAction} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardDraftDialog} from '../../components/DiscardDraftDialog';
import {LeaveGuard} from '../../components/LeaveGuard';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useEditorSelector} from './editorContext';
import {EditorPage} from './EditorPage';
import {selectHasDraft, selectIsPickingPhoto} from './editorStore';
import {MainFields, OptionalFields} from './FormFields';
import {IngredientRowSection} from './IngredientRowSection';
import {PhotoField} from './PhotoField';
import {StepRowSection} from './StepRowSection';
import {useDraftAutosave, useWriteDraft} from './useDraftAutosave';
import {useEditorExits} from './useEditorExits';

// What changes with a keystroke is selected in these small components, so that the form around them does not render.

const DraftGuard = () => {
  const {t} = useTranslation();
  const isActive = useEditorSelector(({content, storedContent}) => content !== storedContent);
  const writeDraft = useWriteDraft();
  useDraftAutosave();
  return <LeaveGuard isActive={isActive} ensureTextSaved={writeDraft} message={t('draft.writeFailed')} />;
};

const DiscardAction = ({hasSavedRecipe, onDiscard}: {hasSavedRecipe: boolean; onDiscard: () => void}) => {
  const {t} = useTranslation();
  const hasDraft = useEditorSelector(selectHasDraft);
  const isPickingPhoto = useEditorSelector(selectIsPickingPhoto);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      {hasDraft && !isPickingPhoto && (
        <AppBarAction icon="trash-can-outline" label={t('draft.discard')} onPress={() => setIsDialogVisible(true)} />
      )}
      {isDialogVisible && (
        <DiscardDraftDialog
          hasSavedRecipe={hasSavedRecipe}
          onDiscard={onDiscard}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
};

const SaveButton = ({onPress}: {onPress: () => void}) => {
  const {t} = useTranslation();
  const isPickingPhoto = useEditorSelector(selectIsPickingPhoto);
  return (
    <Button label={t('common.save')} icon="check" disabled={isPickingPhoto} onPress={onPress} style={styles.save} />
  );
};

interface Props {
  hasSavedRecipe: boolean;
  /** Whether the fields came from a draft. */
  isResumed: boolean;
  navigation: StackScreenProps<'RecipeEditor'>['navigation'];
}

export const RecipeEditor = ({hasSavedRecipe, isResumed, navigation}: Props) => {
  const {t} = useTranslation();
  const {saveRecipe, discardChanges} = useEditorExits(navigation, hasSavedRecipe);
  return (
    <Screen
      title={t(hasSavedRecipe ? 'editor.editTitle' : 'editor.newTitle')}
      onClose={navigation.goBack}
      actions={<DiscardAction hasSavedRecipe={hasSavedRecipe} onDiscard={discardChanges} />}
      keyboardBehavior="liftFooter"
      footer={<SaveButton onPress={saveRecipe} />}>
      <EditorPage>
        {hasSavedRecipe && isResumed && <Banner icon="history" message={t('draft.restored')} />}
        <PhotoField />
        <MainFields />
        <IngredientRowSection />
        <StepRowSection />
        <OptionalFields />
      </EditorPage>
      <DraftGuard />
    </Screen>
  );
};

const styles = StyleSheet.create({
  save: {flex: 1},
});
