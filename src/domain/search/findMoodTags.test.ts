import {MOOD_TAGS} from '../recipe/recipe';
import {MOOD_KEYWORDS} from './cravingWords';
import {findCompleteMoodTags, findMoodTags} from './findMoodTags';

const FRENCH_LABELS =
  'Épicé, Doux, Léger, Copieux, Réconfortant, Frais, Fumé, Croustillant, Crémeux, Acidulé, Sucré, Végétarien, Petit budget, Cuisine de rue';
const ENGLISH_LABELS =
  'Spicy, Mild, Light, Hearty, Comforting, Fresh, Smoky, Crispy, Creamy, Tangy, Sweet, Vegetarian, Budget, Street food';

describe('findMoodTags', () => {
  it.each([FRENCH_LABELS, ENGLISH_LABELS])('gives each label of "%s" exactly its tag', (labels) => {
    expect(labels.split(', ').map(findMoodTags)).toEqual(MOOD_TAGS.map((tag) => [tag]));
  });

  it.each([FRENCH_LABELS, ENGLISH_LABELS])('finds every tag in "%s"', (labels) => {
    expect(findMoodTags(labels)).toEqual(MOOD_TAGS);
  });

  it.each(MOOD_TAGS)('gives each keyword of %s only that tag', (tag) => {
    expect(MOOD_KEYWORDS[tag].map(findMoodTags)).toEqual(MOOD_KEYWORDS[tag].map(() => [tag]));
  });

  it.each([
    ['épicées', ['spicy']],
    ['légères', ['light']],
    ['douces', ['mild']],
    ['fraiches', ['fresh']],
    ['crémeuses', ['creamy']],
    ['végétariennes', ['vegetarian']],
    ['envie de quelque chose de piquant', ['spicy']],
    ['something hot and crunchy', ['spicy', 'crispy']],
    ['un peu piquant', ['spicy']],
    ['pas cher', ['budget']],
    ['pas trop chères', ['budget']],
    ['bon marché', ['budget']],
    ['pas piquant', ['mild']],
    ['je n’ai pas envie de quelque chose de trop épicé', ['mild']],
    ['I don’t want anything spicy', ['mild']],
    ['qui ne pique pas', ['mild']],
    ['piquant pas cher', ['spicy', 'budget']],
    ['sans piment', ['mild']],
    ['sans viande', ['vegetarian']],
    ['ni piquant ni sucré', ['mild']],
    ['pas lourd mais croustillant', ['light', 'crispy']],
    ['sans gluten épicé', ['spicy']],
    ['je ne sais pas, piquant', ['spicy']],
    ['crousti', ['crispy']],
    ['pas piq', ['mild']],
    ['pas sucré', []],
    ['cher', []],
    ['viande', []],
    ['fraise', []],
    ['constructor', []],
    ['', []],
  ])('reads "%s" as %j', (query, expectedTags) => {
    expect(findMoodTags(query)).toEqual(expectedTags);
  });
});

describe('findCompleteMoodTags', () => {
  it('ignores the start of a keyword', () => {
    expect(findCompleteMoodTags('poisson fumé, mil')).toEqual(['smoky']);
  });
});
