import {useTranslation} from 'react-i18next';
import {AlertDialog} from './AlertDialog';
import {Button} from './Button';

interface Props {
  /** Whether the draft holds changes to a saved recipe, which stays. */
  hasSavedRecipe: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export const DiscardDraftDialog = ({hasSavedRecipe, onDiscard, onClose}: Props) => {
  const {t} = useTranslation();
  return (
    <AlertDialog
      icon="trash-can-outline"
      title={t('draft.discardTitle')}
      message={t(hasSavedRecipe ? 'draft.discardChangesMessage' : 'draft.discardNewMessage')}
      onDismiss={onClose}>
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => {
          onClose();
          onDiscard();
        }}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </AlertDialog>
  );
};
