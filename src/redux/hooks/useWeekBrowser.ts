import {useState} from 'react';
import {getWeekStart} from '../../domain/plan/planDates';
import {useGetWeekPlanQuery} from '../endpoints/planEndpoints';
import {useToday} from './useToday';

/** The props of a `SlotPicker`, which starts on the week of `initialDate`, by default today. */
export const useWeekBrowser = (initialDate?: string) => {
  const today = useToday();
  const [weekStart, setWeekStart] = useState(() => getWeekStart(initialDate ?? today));
  return {today, weekStart, onWeekChange: setWeekStart, weekQuery: useGetWeekPlanQuery(weekStart)};
};
