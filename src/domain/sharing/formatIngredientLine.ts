import {findGlossaryEntry, type Glossary} from '../glossary/glossary';
import type {Language} from '../language/language';
import {cleanLine, foldText} from '../parsing/cleanText';
import {parseIngredientText} from '../parsing/parseIngredientLine';
import {formatAmount, inflectIngredientName} from '../quantity/amount';
import {findCountUnit} from '../quantity/units';
import type {IngredientContent} from '../recipe/recipe';

// An h is listed when it is mute: "d’huile", but "de haricots".
const ELIDING_START = /^(?:[aeiou]|h(?:uile|uitre|erbe|ibiscus|ysope))/;
const PREPOSITION_START = /^(?:de |du |des |d['’]|of )/i;
const QUOTATION_MARKS: Record<Language, [string, string]> = {fr: ['« ', ' »'], en: ['“', '”']};

const joinUnitAndName = (amountText: string, unit: string, name: string, language: Language): string => {
  if ((findCountUnit(unit)?.language ?? language) === 'en' || PREPOSITION_START.test(name)) {
    return `${amountText} ${name}`;
  }
  return ELIDING_START.test(foldText(name)) ? `${amountText} d’${name}` : `${amountText} de ${name}`;
};

/**
 * "500 g de riz", "2 gousses d’ail" or "500 g rice". Where that wording would paste back with another unit, the unit is
 * quoted ("2 « agoué » de gari") or its absence is marked ("2 × tranches napolitaines").
 */
export const formatIngredientLine = (
  ingredient: IngredientContent,
  {language, glossary}: {language: Language; glossary: Glossary},
): string => {
  const {quantity, unit} = ingredient;
  const name = cleanLine(inflectIngredientName(ingredient, findGlossaryEntry(glossary, ingredient.name)));
  const amountText = formatAmount(ingredient, language);
  const line = unit === null ? `${amountText} ${name}`.trim() : joinUnitAndName(amountText, unit, name, language);
  const parsedLine = parseIngredientText(line);
  if (quantity === null || (parsedLine.quantity !== null && formatAmount(parsedLine, language) === amountText)) {
    return line;
  }
  const quantityText = formatAmount({...ingredient, unit: null}, language);
  if (unit === null) {
    return `${quantityText} × ${name}`;
  }
  const [openingMark, closingMark] = QUOTATION_MARKS[language];
  const unitText = amountText.slice(quantityText.length + 1);
  return joinUnitAndName(`${quantityText} ${openingMark}${unitText}${closingMark}`, unit, name, language);
};
