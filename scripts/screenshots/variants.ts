import type {ViewportSize} from 'playwright-core';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale: number;
}

const REGULAR_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};

/** The variant in which a scenario interacts with the page. */
export const BASE_VARIANT: Variant = {
  name: 'light-390',
  colorScheme: 'light',
  viewport: REGULAR_VIEWPORT,
  fontScale: 1,
};

/** Ordered so that the viewport changes as seldom as possible. */
export const VARIANTS: Variant[] = [
  BASE_VARIANT,
  {name: 'dark-390', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, fontScale: 1},
  {name: 'text-200', colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: 2},
  {name: 'light-320', colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: 1},
  {name: 'dark-320', colorScheme: 'dark', viewport: SMALL_VIEWPORT, fontScale: 1},
];
