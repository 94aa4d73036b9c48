import type {TFunction} from 'i18next';
import type {Locator, Page} from 'playwright-core';
import type {AppDriver} from './AppDriver';

export interface CaptureOptions {
  /** Scrolled to the top of its list in each variant. */
  scrollTo?: Locator;
  /** Pauses the clock, for a state that a timeout would end, such as a snackbar. */
  isTransient?: boolean;
}

/** Saves the current state in each chosen variant. */
export type Capture = (stateName: string, options?: CaptureOptions) => Promise<void>;

export interface ScenarioContext {
  app: AppDriver;
  page: Page;
  t: TFunction;
  capture: Capture;
}

/** Starts on a fresh install. */
export interface Scenario {
  /** Runs before the first load. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Console messages that the scenario's own faults cause. */
  expectedConsolePattern?: RegExp;
  run: (context: ScenarioContext) => Promise<void>;
}
