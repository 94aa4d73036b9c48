import {STANDARD_UNITS, type StandardUnit} from '../quantity/units';
import {cleanLine, foldText} from './cleanText';
import {EXACT_UNIT, OTHER_UNIT, PRICE_UNIT, PRICE_UNIT_PATTERN, STANDARD_UNIT_PATTERNS} from './unitVocabulary';

export interface UnitToken {
  standardUnit: StandardUnit | typeof PRICE_UNIT | null;
  /** False for a count or a container, whose size varies. */
  isExact: boolean;
  rest: string;
}

// The apostrophe keeps "l'oignon" from being read as a litre.
const compileUnitPattern = (pattern: string) => new RegExp(`^(?:${pattern})(?![a-z']|-[a-z])(?:\\(e?s\\)|\\.)?`);

const UNIT_FORMS = [
  ...STANDARD_UNITS.map((unit) => ({pattern: STANDARD_UNIT_PATTERNS[unit], standardUnit: unit, isExact: true})),
  {pattern: PRICE_UNIT_PATTERN, standardUnit: PRICE_UNIT, isExact: true} as const,
  {pattern: `${EXACT_UNIT}|c(?!\\.? ?a )`, standardUnit: null, isExact: true},
  {pattern: OTHER_UNIT, standardUnit: null, isExact: false},
].map((form) => ({...form, pattern: compileUnitPattern(form.pattern)}));

/** Reads the known unit that `foldedText` starts with. */
export const readUnit = (foldedText: string): UnitToken | null => {
  for (const {pattern, standardUnit, isExact} of UNIT_FORMS) {
    const match = pattern.exec(foldedText);
    if (match) {
      return {standardUnit, isExact, rest: foldedText.slice(match[0].length)};
    }
  }
  return null;
};

/** Parses the editor's unit field: the id of a standard unit, any other unit as typed, or `null` when blank. */
export const parseUnit = (text: string): string | null => {
  const unitText = cleanLine(text);
  const token = readUnit(foldText(unitText));
  return (token?.rest === '' ? token.standardUnit : null) ?? (unitText || null);
};
