import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Language} from '../../src/domain/language/language';
import {MIN_TOUCH_SIZE} from '../../src/styles/tokens';
import {REPOSITORY_ROOT} from '../runExpoCli';
import {captureVariants} from './captureVariants';
import {findLayoutProblems} from './findLayoutProblems';
import {openApp} from './openApp';
import type {Capture, Scenario} from './scenario';
import type {Variant} from './variants';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

export interface ScenarioRun {
  name: string;
  scenario: Scenario;
  language: Language;
  variants: Variant[];
  /** `location` is a screenshot's path, or the scenario for a console problem. */
  onProblem: (problem: string, location: string) => void;
}

const deleteScreenshots = async (directory: string, prefix: string) => {
  await mkdir(directory, {recursive: true});
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.startsWith(prefix));
  await Promise.all(fileNames.map((fileName) => rm(path.join(directory, fileName))));
};

/** Writes `<language>-<variant>/<scenario>-<number>-<state>.png`, and resolves to the number of states. */
export const runScenario = async ({name, scenario, language, variants, onProblem}: ScenarioRun): Promise<number> => {
  const getDirectory = (suffix: string) => path.join(OUTPUT_DIRECTORY, `${language}-${suffix}`);
  for (const suffix of ['failures', ...variants.map((variant) => variant.name)]) {
    await deleteScreenshots(getDirectory(suffix), `${name}-`);
  }

  const {app, page, t, consoleProblems, close} = await openApp({language, preparePage: scenario.preparePage});
  let stateCount = 0;
  const capture: Capture = (stateName, options = {}) => {
    const fileName = `${name}-${String(++stateCount).padStart(2, '0')}-${stateName}.png`;
    return captureVariants(page, variants, options, async (variant) => {
      const filePath = path.join(getDirectory(variant.name), fileName);
      // Ends the CSS transitions that a change of color scheme starts.
      await page.screenshot({path: filePath, animations: 'disabled'});
      for (const problem of await page.evaluate(findLayoutProblems, MIN_TOUCH_SIZE)) {
        onProblem(problem, path.relative(OUTPUT_DIRECTORY, filePath));
      }
    });
  };

  try {
    await scenario.run({app, page, t, capture});
    return stateCount;
  } catch (error) {
    await page.screenshot({path: path.join(getDirectory('failures'), `${name}-failure.png`)});
    throw error;
  } finally {
    consoleProblems
      .filter((problem) => !scenario.expectedConsolePattern?.test(problem))
      .forEach((problem) => onProblem(`console ${problem}`, `${language} ${name}`));
    await close();
  }
};
