import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertDialog} from '../../components/AlertDialog';
import {Button} from '../../components/Button';
import {useGetPersonalDataCountsQuery} from '../../redux/endpoints/personalDataEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {snackbarShown} from '../../redux/slices/snackbarSlice';
import {deleteAllPersonalData} from '../../redux/thunks/personalDataThunks';
import {SettingsRow} from './SettingsRow';

const COUNTED_KINDS = ['recipe', 'draft', 'note', 'favorite', 'planEntry', 'shoppingItem'] as const;

export const DeleteDataRow = ({onBackUp}: {onBackUp: () => void}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {data: counts} = useGetPersonalDataCountsQuery();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  const countTexts = COUNTED_KINDS.flatMap((kind) => {
    const count = counts?.[`${kind}Count`] ?? 0;
    return count > 0 ? t(`settings.deleteData.counts.${kind}`, {count}) : [];
  });

  const deleteData = async () => {
    setPhase('deleting');
    const {meta} = await dispatch(deleteAllPersonalData());
    setPhase('idle');
    if (meta.requestStatus === 'fulfilled') {
      dispatch(snackbarShown({message: t('settings.deleteData.done')}));
    }
  };

  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        label={t(phase === 'deleting' ? 'settings.deleteData.deleting' : 'settings.deleteData.action')}
        isDestructive
        disabled={phase === 'deleting'}
        onPress={() => setPhase('confirming')}
      />
      {phase === 'confirming' && (
        <AlertDialog
          icon="trash-can-outline"
          title={t('settings.deleteData.title')}
          message={t('settings.deleteData.message', {
            items: [...countTexts, t('settings.deleteData.timersAndSettings')].join(', '),
          })}
          onDismiss={() => setPhase('idle')}>
          <Button
            icon="export-variant"
            label={t('settings.deleteData.backUpFirst')}
            onPress={() => {
              setPhase('idle');
              onBackUp();
            }}
          />
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t('settings.deleteData.confirm')}
            onPress={() => void deleteData()}
          />
          <Button variant="text" label={t('common.cancel')} onPress={() => setPhase('idle')} />
        </AlertDialog>
      )}
    </>
  );
};
