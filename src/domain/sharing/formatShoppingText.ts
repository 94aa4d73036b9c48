import type {Language} from '../language/language';
import type {ShoppingSection} from '../shopping/shoppingList';
import {formatSectionsText} from './formatSectionsText';

interface ShoppingTextOptions {
  language: Language;
  title: string;
  getHeading: (sectionId: ShoppingSection['id']) => string;
}

/** The message that shares a shopping list: what is left to buy, by aisle. */
export const formatShoppingText = (
  sections: ShoppingSection[],
  {language, title, getHeading}: ShoppingTextOptions,
): string =>
  formatSectionsText(
    title,
    sections.map(({id, lines}) => ({
      heading: getHeading(id),
      lines: lines
        .filter(({isChecked}) => !isChecked)
        .map(({name, amountText, partialPurchase}) =>
          amountText === '' ? name : `${name} (${partialPurchase?.remainingText ?? amountText})`,
        ),
    })),
    language,
  );
