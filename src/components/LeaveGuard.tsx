import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertDialog} from './AlertDialog';
import {Button} from './Button';

interface Props {
  isActive: boolean;
  /** Called when the screen is about to leave. Returns whether its text is saved, in which case nothing is asked. */
  ensureTextSaved?: () => boolean | Promise<boolean>;
  /** Says what leaving would lose. */
  message: string;
}

/** Asks before Back, a swipe or a link removes a screen that holds unsaved text. */
export const LeaveGuard = ({isActive, ensureTextSaved, message}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isChecking, setIsChecking] = useState(false);

  const checkAction = async (action: NavigationAction) => {
    setIsChecking(true);
    const isSaved = await ensureTextSaved?.();
    setIsChecking(false);
    if (isSaved) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  };
  usePreventRemove(isActive, ({data}) => {
    // A second Back press during the check would also remove the screen below.
    if (!isChecking) {
      void checkAction(data.action);
    }
  });

  const keepEditing = () => setBlockedAction(null);
  return (
    blockedAction && (
      <AlertDialog icon="note-edit-outline" title={t('note.discardTitle')} message={message} onDismiss={keepEditing}>
        <Button label={t('note.keepEditing')} onPress={keepEditing} />
        <Button variant="text" label={t('note.discard')} onPress={() => navigation.dispatch(blockedAction)} />
      </AlertDialog>
    )
  );
};
