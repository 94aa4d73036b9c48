import type {TFunction} from 'i18next';
import {formatDuration} from '../../domain/recipe/formatDuration';
import {CATEGORIES, DIFFICULTIES} from '../../domain/recipe/recipe';
import {MAX_TOTAL_MIN_OPTIONS, SOURCE_FILTERS, type FilterCounts, type SearchFilters} from '../../domain/search/search';
import {toggleValue} from '../../domain/search/toggleValue';

export interface FilterOption {
  label: string;
  /** Replaces `label` where the section's title is absent. */
  standaloneLabel?: string;
  isSelected: boolean;
  /** The filters after a tap on this option. */
  toggledFilters: SearchFilters;
  getCount: (counts: FilterCounts) => number;
}

interface FilterSection {
  title: string;
  role: 'checkbox' | 'radio';
  options: FilterOption[];
}

export const listFilterSections = (t: TFunction, filters: SearchFilters): FilterSection[] => {
  const {categories = [], difficulties = [], maxTotalMin, sources = []} = filters;
  return [
    {
      title: t('search.filters.category'),
      role: 'checkbox',
      options: CATEGORIES.map((category) => ({
        label: t(`category.${category}`),
        isSelected: categories.includes(category),
        toggledFilters: {...filters, categories: toggleValue(categories, category)},
        getCount: (counts) => counts.categories[category],
      })),
    },
    {
      title: t('search.filters.difficulty'),
      role: 'checkbox',
      options: DIFFICULTIES.map((difficulty) => ({
        label: t(`difficulty.${difficulty}`),
        isSelected: difficulties.includes(difficulty),
        toggledFilters: {...filters, difficulties: toggleValue(difficulties, difficulty)},
        getCount: (counts) => counts.difficulties[difficulty],
      })),
    },
    {
      title: t('search.filters.maxTotalTime'),
      role: 'radio',
      options: MAX_TOTAL_MIN_OPTIONS.map((minutes) => ({
        label: formatDuration(minutes),
        standaloneLabel: t('search.filters.maxDuration', {duration: formatDuration(minutes)}),
        isSelected: minutes === maxTotalMin,
        toggledFilters: {...filters, maxTotalMin: minutes === maxTotalMin ? undefined : minutes},
        getCount: (counts) => counts.maxTotalMin[minutes],
      })),
    },
    {
      title: t('search.filters.source'),
      role: 'checkbox',
      options: SOURCE_FILTERS.map((source) => ({
        label: t(`search.filters.sources.${source}`),
        isSelected: sources.includes(source),
        toggledFilters: {...filters, sources: toggleValue(sources, source)},
        getCount: (counts) => counts.sources[source],
      })),
    },
  ];
};

export const getFavoritesOption = (t: TFunction, filters: SearchFilters): FilterOption => ({
  label: t('search.filters.favoritesOnly'),
  isSelected: filters.favoritesOnly === true,
  toggledFilters: {...filters, favoritesOnly: !filters.favoritesOnly},
  getCount: (counts) => counts.favoritesOnly,
});

export const listSelectedOptions = (t: TFunction, filters: SearchFilters): FilterOption[] =>
  [...listFilterSections(t, filters).flatMap(({options}) => options), getFavoritesOption(t, filters)].filter(
    ({isSelected}) => isSelected,
  );
