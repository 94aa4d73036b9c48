import type wtf from 'wtf_wikipedia';

type TemplateParser = (template: string) => {list?: string[]};
type TemplateRenderer = (template: string, output: unknown[], parseTemplate: TemplateParser) => string;

// wtf_wikipedia reads "'=oui", an option of the ingredient templates, as a positional parameter.
const createRenderer =
  (render: (parameters: string[]) => string): TemplateRenderer =>
  (template, _output, parseTemplate) =>
    render((parseTemplate(template).list ?? []).filter((parameter) => !parameter.startsWith("'=")));

/** wtf_wikipedia drops the templates that it does not know, and with them the ingredient names. */
const addCookbookTemplates = (_models: unknown, templates: Record<string, TemplateRenderer>) => {
  for (const name of ['i', "i'", 'ingrédient', 'ustensile', 'w', 'cb']) {
    templates[name] = createRenderer((parameters) => parameters.at(-1) ?? '');
  }
  templates['unité'] = createRenderer((parameters) => parameters.join(' '));
};

let library: typeof wtf | undefined;

/** Evaluates wtf_wikipedia, which is large, on the first call instead of at app start. */
export const parseWikitext = (wikitext: string): wtf.Document => {
  if (!library) {
    // Unlike `import()`, `require` is synchronous, runs in Jest, and resolves to the library's single-file build.
    library = require('wtf_wikipedia') as typeof wtf;
    library.extend(addCookbookTemplates);
  }
  return library(wikitext);
};
