import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Step} from '../../domain/recipe/recipe';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {speakText, stopSpeech} from '../../redux/thunks/speechThunks';

/** Speaks the step when Read aloud is on, and stops all speech, Repeat included, on leaving the step. */
export const useReadAloud = (step: Step | undefined) => {
  const dispatch = useAppDispatch();
  const isEnabled = useSetting('isReadAloudEnabled');
  useFocusEffect(
    useCallback(() => {
      if (isEnabled && step) {
        void dispatch(speakText(step.text));
      }
      return () => void dispatch(stopSpeech());
    }, [dispatch, isEnabled, step]),
  );
};
