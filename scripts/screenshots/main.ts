import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {getErrorMessage} from '../../src/domain/errors/errorMessages';
import {LANGUAGES} from '../../src/domain/language/language';
import {exportPreview} from '../../test/browser/exportPreview';
import {OUTPUT_DIRECTORY, runScenario, type ScenarioRun} from './runScenario';
import {backupScenario} from './scenarios/backup';
import {cookingScenario} from './scenarios/cooking';
import {editorScenario, cameraScenario} from './scenarios/editor';
import {failuresScenario} from './scenarios/failures';
import {firstLaunchScenario} from './scenarios/firstLaunch';
import {importScenario} from './scenarios/import';
import {limitsScenario} from './scenarios/limits';
import {plannerScenario} from './scenarios/planner';
import {recipeScenario} from './scenarios/recipe';
import {searchScenario} from './scenarios/search';
import {settingsScenario} from './scenarios/settings';
import {VARIANTS} from './variants';
import {writeStrip} from './writeStrip';

const SCENARIOS = Object.entries({
  planner: plannerScenario,
  limits: limitsScenario,
  launch: firstLaunchScenario,
  recipe: recipeScenario,
  failures: failuresScenario,
  cooking: cookingScenario,
  editor: editorScenario,
  search: searchScenario,
  import: importScenario,
  settings: settingsScenario,
  backup: backupScenario,
  camera: cameraScenario,
});

const USAGE = `npm run screenshots -- [scenario...] [--language <language>]... [--variant <variant>]...
npm run screenshots -- --strip docs/screenshots.webp

scenario: ${SCENARIOS.map(([name]) => name).join(', ')}
language: ${LANGUAGES.join(', ')}
variant: ${VARIANTS.map(({name}) => name).join(', ')}

Without a choice, all are captured. Set PREVIEW_URL to use a running preview instead of exporting one.`;

/** An empty `names` selects every item. */
const selectItems = <Item>(items: readonly Item[], getName: (item: Item) => string, names: string[] = []): Item[] => {
  const unknownName = names.find((name) => !items.map(getName).includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown name "${unknownName}": expected any of ${items.map(getName).join(', ')}`);
  }
  return items.filter((item) => names.length === 0 || names.includes(getName(item)));
};

/** Problems are only printed; a scenario that cannot reach one of its states sets the exit code. */
const runScenarios = async (runs: Omit<ScenarioRun, 'onProblem'>[]) => {
  const locationsByProblem = new Map<string, string[]>();
  const onProblem = (problem: string, location: string) =>
    locationsByProblem.set(problem, [...(locationsByProblem.get(problem) ?? []), location]);

  // The workers share one iterator, so each run is taken once.
  const pendingRuns = runs.values();
  const runWorker = async () => {
    for (const run of pendingRuns) {
      try {
        console.log(`${run.language} ${run.name}: ${await runScenario({...run, onProblem})} states`);
      } catch (error) {
        console.error(`${run.language} ${run.name} failed: ${getErrorMessage(error)}`);
        process.exitCode = 1;
      }
    }
  };
  await Promise.all(Array.from({length: availableParallelism()}, runWorker));

  console.log(`\nScreenshots are in ${OUTPUT_DIRECTORY}. Problems: ${locationsByProblem.size}`);
  for (const problem of [...locationsByProblem.keys()].sort()) {
    const locations = locationsByProblem.get(problem) ?? [];
    console.log(`- ${problem} (${locations.length}x, first in ${locations[0]})`);
  }
};

const runCommand = async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      language: {type: 'string', multiple: true},
      variant: {type: 'string', multiple: true},
      strip: {type: 'string'},
      help: {type: 'boolean'},
    },
  });
  if (values.help) return console.log(USAGE);
  const scenarios = selectItems(SCENARIOS, ([name]) => name, positionals);
  const languages = selectItems(LANGUAGES, String, values.language);
  const variants = selectItems(VARIANTS, ({name}) => name, values.variant);

  exportPreview();
  if (values.strip !== undefined) return writeStrip(values.strip);
  await runScenarios(
    scenarios.flatMap(([name, scenario]) => languages.map((language) => ({name, scenario, language, variants}))),
  );
};

runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
