import {useCallback, useEffect, useState} from 'react';
import type {PhotoOrigin} from '../../device/photoPicker';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {deleteUnusedPhoto, pickPhoto} from '../../redux/thunks/ownRecipeThunks';
import {useEditorStore} from './editorContext';
import {useWriteDraft} from './useDraftAutosave';

export const usePhotoPicking = () => {
  const dispatch = useAppDispatch();
  const {actions, getState} = useEditorStore();
  const writeDraft = useWriteDraft();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  /** Resolves to the picker's result, or to `null` after a failure. */
  const attachPhoto = useCallback(
    async (origin: PhotoOrigin | 'pending') => {
      // Android may kill the app while the picker is open, so the draft is written first.
      actions.choicesChanged({isPickingPhoto: true});
      const action = (await writeDraft()) ? await dispatch(pickPhoto(origin)) : null;
      const outcome = pickPhoto.fulfilled.match(action) ? action.payload : null;
      const previousPath = getState().content.photoPath;
      const pickedPath = outcome?.result === 'picked' ? outcome.photoPath : null;
      actions.photoChanged(pickedPath ?? previousPath);
      actions.choicesChanged({isPickingPhoto: undefined});
      // Only the database can lead back to the file, so it is kept only once the draft refers to it.
      if (!(await writeDraft()) && pickedPath !== null) {
        actions.photoChanged(previousPath);
        await dispatch(deleteUnusedPhoto(pickedPath));
      }
      return outcome?.result ?? null;
    },
    [actions, dispatch, getState, writeDraft],
  );

  useEffect(() => {
    if (getState().content.form.isPickingPhoto) {
      void attachPhoto('pending');
    }
  }, [attachPhoto, getState]);

  const choosePhoto = async (origin: PhotoOrigin) =>
    setIsPermissionDenied((await attachPhoto(origin)) === 'permissionDenied');

  return {isPermissionDenied, choosePhoto};
};
