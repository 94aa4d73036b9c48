import {findIngredientMentions} from './ingredientMentions';

const listMentions = (stepTexts: string[], ingredientNames: string[]) =>
  findIngredientMentions(stepTexts, ingredientNames).map((mentions, stepIndex) =>
    mentions.map(({ingredientIndex, startIndex, endIndex}) => [
      stepTexts[stepIndex]?.slice(startIndex, endIndex),
      ingredientIndex,
    ]),
  );

describe('findIngredientMentions', () => {
  it.each([
    ['a plural', 'Coupez les tomates.', 'tomate', 'tomates'],
    ['a ligature typed as two letters', 'Salez le Boeuf.', 'bœuf', 'Boeuf'],
    ['another apostrophe', "Délayez la pâte d'arachide.", 'pâte d’arachide', "pâte d'arachide"],
    ['the keyword of a name that no step gives whole', 'Dorez l’oignon.', 'gros oignons émincés', 'oignon'],
  ])('finds %s', (_kind, stepText, ingredientName, expectedText) => {
    expect(listMentions([stepText], [ingredientName])).toEqual([[[expectedText, 0]]]);
  });

  it('does not find a name inside another word', () => {
    expect(listMentions(['Découpez la volaille.'], ['ail'])).toEqual([[]]);
  });

  it('gives shared words to the longer name', () => {
    expect(listMentions(['Versez l’huile rouge.'], ['huile', 'huile rouge'])).toEqual([[['huile rouge', 1]]]);
  });

  it('ignores a short mention of an ingredient that another step names whole', () => {
    const mentions = listMentions(['Chauffez l’huile rouge.', 'Attendez que l’huile remonte.'], ['huile rouge']);

    expect(mentions).toEqual([[['huile rouge', 0]], []]);
  });
});
