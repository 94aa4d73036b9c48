import type {Category, Course} from './recipe';

export const MOMENTS = ['lunch', 'quickDinner', 'festive'] as const;
export type Moment = (typeof MOMENTS)[number];

const QUICK_DINNER_MAX_MINUTES = 45;

export const matchesMoment = (
  {course, category, totalMin}: {course: Course; category: Category; totalMin: number},
  moment: Moment,
): boolean => {
  if (course !== 'main') {
    return false;
  }
  switch (moment) {
    case 'lunch':
      return category === 'sauce' || category === 'grill' || category === 'everyday';
    case 'quickDinner':
      // A total of 0 means that the author gave no times.
      return category !== 'festive' && totalMin > 0 && totalMin <= QUICK_DINNER_MAX_MINUTES;
    case 'festive':
      return category === 'festive';
  }
};
