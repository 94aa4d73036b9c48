import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Step} from '../../domain/recipe/recipe';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {speakText, stopSpeech} from '../../redux/thunks/speechThunks';

/** Speaks the step when Read aloud is on, and stops all speech, Repeat included, on leaving the step. */
export const useStepSpeech = (step: Step | undefined) => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isEnabled = useSetting('isReadAloudEnabled');
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isEnabled && step) {
      void dispatch(speakText(step.text));
    }
    return () => void dispatch(stopSpeech());
  }, [dispatch, isFocused, isEnabled, step]);
};
