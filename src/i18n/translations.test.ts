import {TRANSLATIONS} from './translations';

const flattenMessages = (node: unknown, key = ''): [string, string][] =>
  typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node as object).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));

const frenchMessages = flattenMessages(TRANSLATIONS.fr);
const englishMessages = flattenMessages(TRANSLATIONS.en);

const listParametersByKey = (messages: [string, string][]) =>
  Object.fromEntries(messages.map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]));

describe('translations', () => {
  it('have the same keys and parameters in both languages', () => {
    expect(listParametersByKey(englishMessages)).toEqual(listParametersByKey(frenchMessages));
  });

  it('put a no-break space before French double punctuation', () => {
    expect(frenchMessages.filter(([, text]) => /[^\u00a0][?!;»]|[^\u00a0]:(?!\/)|«[^\u00a0]/.test(text))).toEqual([]);
  });

  it('use typographic apostrophes', () => {
    expect([...frenchMessages, ...englishMessages].filter(([, text]) => text.includes("'"))).toEqual([]);
  });
});
