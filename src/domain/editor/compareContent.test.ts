import {buildBlankStepRow, buildSavedContent} from './buildForm';
import {isSameContent} from './compareContent';
import type {RecipeForm} from './recipeForm';

const EMPTY_CONTENT = buildSavedContent(null, 'fr');

describe('isSameContent', () => {
  it.each<[Partial<RecipeForm>, boolean]>([
    [{name: ' '}, true],
    [{steps: [buildBlankStepRow('first'), buildBlankStepRow('second')]}, true],
    [{name: 'S'}, false],
    [{description: 'S'}, false],
    [{category: 'grill'}, false],
    [{moodTags: ['spicy']}, false],
    [{steps: [{...buildBlankStepRow('first'), timerMin: '5'}]}, false],
  ])('compares %j with an empty form as %p', (overrides, expected) => {
    const content = {photoPath: null, form: {...EMPTY_CONTENT.form, ...overrides}};

    expect(isSameContent(content, EMPTY_CONTENT)).toBe(expected);
  });

  it('sees a photo as a change', () => {
    expect(isSameContent({...EMPTY_CONTENT, photoPath: 'photos/a.jpg'}, EMPTY_CONTENT)).toBe(false);
  });
});
