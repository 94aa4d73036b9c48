import {buildAlternation, foldText} from './cleanText';

// Every pattern matches folded text.

export type Section = 'introduction' | 'ingredients' | 'steps' | 'notes';

const INGREDIENTS_HEADING = buildAlternation(
  "ingredients? il_(?:vous_|te_|nous_)?faut(?:dra)? ce_qu'il_(?:vous_|te_)?faut (?:what_)?you(?:'ll|_will)?_need",
  'vous_aurez_besoin_de',
);
const STEPS_HEADING = buildAlternation(
  '(?:(?:mode|methode|etapes)_de_(?:la_)?)?preparation etapes?(?:_a_suivre)? instructions? methode? directions?',
  "procedures? procede realisation cuisson recette steps marche_a_suivre mode_(?:operatoire|de_cuisson|d'emploi) deroulement",
  'cooking_(?:instructions|directions|method|steps) comment_(?:faire|preparer|proceder) how_to_(?:make|prepare|cook)(?:_it)?',
  'what_to_do',
);
const NOTES_HEADING = buildAlternation(
  '(?:recipe_)?notes? n\\.?b\\.? p\\.?s\\.? astuces? conseils? remarques? variantes? service accompagnements? conservation tips?',
  'variations? serving(?:_suggestions?)? storage nutrition(?:al)?(?:_information|_facts)? ustensiles? materiel equipe?ments?',
);
const HEADING_QUALIFIER =
  '(?: (?:necessaires?|needed|list|principaux)|(,? (?:pour|for|de|du|des|of|et|and|tips,?) [^:.,]{1,50}| ?\\([^)]{1,50}\\)))?';

const compileHeading = (heading: string) =>
  new RegExp(`^(?:liste des |(?:voici )?les |voici |la |the )?${heading}${HEADING_QUALIFIER} ?(?::+ ?|[-.?]?$)`);

/** Group 1 is a qualifier that names a part of the dish: "Ingrédients pour la sauce". */
export const HEADING_PATTERNS: [Section, RegExp][] = [
  ['ingredients', compileHeading(INGREDIENTS_HEADING)],
  ['steps', compileHeading(STEPS_HEADING)],
  ['notes', compileHeading(NOTES_HEADING)],
];

/** The space before a heading or a step number that follows a sentence on the same line. */
export const INLINE_BREAK = new RegExp(
  `[.!] (?=(?:${INGREDIENTS_HEADING}|${STEPS_HEADING}) ?: (?!\\d{1,3} ?(?:h|min|mn))|\\d{1,2}[.)] [a-z])`,
  'g',
);

/** Introduces a list of ingredients inside a sentence. */
export const INGREDIENTS_LEAD_IN = new RegExp(
  `\\b${buildAlternation(
    "il_(?:vous_|te_|nous_)?faut(?:dra)? (?:tu_as|tu_auras|vous_avez|vous_aurez|on_a)_besoin_d[e']",
    "(?:you|u)(?:'ll|_will|_go)?_need tu_achetes achete[rz] prevoir prevoyez j'utilise get",
    'tu_prends vous_prenez on_prend you_take',
    '(?:les_|the_)?ingredients_(?:sont|are)',
  )}(?: aussi| juste| just)? ?:? ?`,
);

const FRENCH_VERB_STEM = buildAlternation(
  'ajout arros assaisonn baiss brais broy cass chauff cisel continu coup couvr decoup deglac delay demoul depos dispos',
  'dor ebouillant ecaill ecras egoutt eminc emiett enfourn enlev epluch etal faconn farin ferm filtr form fouett frott',
  'gout grill hach incorpor laiss lav malax marin melang mijot mix mouill nettoy pass pel pil plac plong poivr port',
  'prechauff prepar press rajout rap rectifi recouvr remu reserv retir retourn rinc sal saupoudr tamis tourn tranch',
  'roul tremp tri vers vid',
);
const FRENCH_VERB = buildAlternation(
  `${FRENCH_VERB_STEM}e[rz] faire faites fais (?:re)?met(?:tre|tez|s) cui(?:re|sez) serv(?:ir|ez) sers batt(?:re|ez)`,
  'couvrir garnir frire bouillir redui(?:re|sez) petri(?:r|ssez) blanchi(?:r|ssez) prendre prenez prends ajoute laisse verse',
  `lave remue (?:on|tu|je)_(?:les?_|y_)?(?:${FRENCH_VERB_STEM}es?|fai[st]|mets?|ser[st]|cui[st]|prends?)`,
);
const ENGLISH_VERB = buildAlternation(
  'add allow bake beat blend boil bring chop combine cook cover crush cut dice dissolve drain fold fry garnish grate',
  'grill grind heat knead leave let marinate mash melt mix peel place pound preheat put reduce remove return rinse',
  'roast rub saute season serve set simmer slice soak sprinkle steam stir strain taste transfer turn wash whisk',
  // Not the French preposition.
  "pour(?!_(?:la|les?|l'\\w+|une?|servir)\\b)",
);
const OPENER = buildAlternation(
  "et puis ensuite enfin bien d'abord apres then next first finally now meanwhile gently les? y",
  '(?:dans|pendant|quand|lorsque|une_fois|in|when|once|while|after)_[^,]{1,60},?(?:_l[ae]s?)?',
);

const INSTRUCTION_START = new RegExp(`^(?:${OPENER},? )?(?:${FRENCH_VERB}|${ENGLISH_VERB}(?! of ))\\b`);
// "Roast chicken" and "Stir fry" are dishes; "Roast the chicken" is an instruction.
const UNAMBIGUOUS_INSTRUCTION = new RegExp(`^(?:${FRENCH_VERB}\\b|${ENGLISH_VERB} .{0,60}\\b(?:the|until|for|in)\\b)`);
// After "à" or "pour" the verb gives an ingredient's purpose: "huile pour frire".
const INNER_INSTRUCTION = new RegExp(`(?<!\\b(?:a|pour)) ${FRENCH_VERB} `);
const GREETING = new RegExp(
  `^${buildAlternation(
    'bonjour bonsoir salut coucou cc bjr bsr slt hello hi hey good_(?:morning|afternoon|evening) voici voila tiens here',
    'comme_promis (?:message_)?transfere forwarded',
  )}\\b`,
);
const CLOSING = new RegExp(
  `^${buildAlternation(
    "(?:et_)?bon(?:ne)?_(?:appetit|app|degustation) (?:et_)?voila c'est_pret regale[sz] merci bisous? bises enjoy thanks?",
    'partage_depuis shared_from envoye_de(?:puis)? sent_from love_you let_me_know dis[_-]moi likez',
  )}\\b.{0,40}$|^#\\w`,
);
// What a copied conversation holds besides the recipe: a media placeholder, a deletion notice or a reply.
const CHAT_NOISE = new RegExp(
  `^<[^>]*>$|^(?:photo|video|message vocal|voice message)[ (\\d:)]*$|\\b(?:omitted|omise?s?|absente?|deleted|supprime)\\.?$|^${buildAlternation(
    "ok(?:ay)? d'accord dac oui yes super lol mdr",
  )}\\b[^\\d]{0,15}$`,
);
// The buttons and ratings of a copied web page.
const PAGE_NOISE = new RegExp(
  `^${buildAlternation('print pin save share rate jump_to imprimer partager enregistrer')}(?: (?:this |la )?(?:recipe|recette))?!?$|${buildAlternation(
    '^[\\d.,]+_(?:from_\\d+_)?(?:votes?|reviews?|avis|comment(?:aire)?s?)\\b ^\\d[.,]\\d/5$ \\bclick_here \\bpublicite$ ^advertisement$ ^cook_mode',
  )}`,
);
const PREPARATION_NOTE = new RegExp(
  `^${buildAlternation(
    // Not "piment", which ends like an adverb, nor the partitive of "de la potasse".
    "\\w+[em]ment de(?!_l[a'])",
    '\\w+ly bien tres en ou or plus pour for to about environ selon au a sans if such at facultatif optional',
    '(?:hach|eminc|coup|rap|ecras|pel|epluch|lav|pil|mix|egoutt|cisel|nettoy|decoup|grill|tremp|tamis|vid|ecaill)ee?s?',
    '(?:fondu|battu|moulu|cuit|mur|entier|seche|fume)e?s? frais fraiches? cut torn beaten ground \\w{2,}ed(?=$|_\\(|_(?:and|in|into|or|with|overnight)\\b)',
  )}\\b`,
);

export const startsWithInstruction = (text: string): boolean => INSTRUCTION_START.test(foldText(text));
export const isUnambiguousInstruction = (text: string): boolean => UNAMBIGUOUS_INSTRUCTION.test(foldText(text));
export const containsInstruction = (text: string): boolean => INNER_INSTRUCTION.test(foldText(text));
export const isGreeting = (text: string): boolean => GREETING.test(foldText(text));
export const isNoise = (text: string): boolean => CHAT_NOISE.test(foldText(text)) || PAGE_NOISE.test(foldText(text));
export const isClosing = (text: string): boolean => CLOSING.test(foldText(text));
/** "finement hachés", "to taste": the end of the previous ingredient rather than a new one. */
export const isPreparationNote = (text: string): boolean => PREPARATION_NOTE.test(foldText(text));
export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);
export const countWords = (text: string): number => text.split(' ').length;
