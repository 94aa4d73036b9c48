import * as z from 'zod/v3';
import {DEFAULT_LANGUAGE, LANGUAGES} from '../language/language';
import {SERVINGS_RANGE} from '../recipe/recipeLimits';
import {createIntegerSchema} from '../validation/schemas';

export const VOICE_RATE_RANGE = {min: 0.5, max: 1.5};
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const COOK_TEXT_SIZES = ['small', 'medium', 'large'] as const;

// Each field falls back to its default on its own, so one invalid value does not reset the others.
const settingsSchema = z.object({
  voiceRate: z.number().min(VOICE_RATE_RANGE.min).max(VOICE_RATE_RANGE.max).catch(1),
  voiceLang: z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE),
  /** Monday of the week that the planner showed last. */
  lastWeekViewed: z.string().date().nullable().catch(null),
  householdSize: createIntegerSchema(SERVINGS_RANGE).nullable().catch(null),
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  cookTextSize: z.enum(COOK_TEXT_SIZES).catch('medium'),
  isReadAloudEnabled: z.boolean().catch(false),
  /** Languages whose missing-voice notice has been shown. */
  voiceNoticeLanguages: z.array(z.enum(LANGUAGES)).catch([]),
  /** The user left the first-launch screen without a catalog. */
  hasSkippedDownload: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const parseSettings = (value: unknown): Settings => settingsSchema.catch(DEFAULT_SETTINGS).parse(value);
