import * as v from 'valibot';

import { marginSchema } from '../fit/schemas';

export const LANGUAGES = ['ja', 'en'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  defaultMarginMm: marginSchema,
  appearance: v.picklist(APPEARANCES),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Language = Settings['language'];

export function getDefaultSettings(systemLocale: string): Settings {
  return {
    language: /^ja([-_]|$)/i.test(systemLocale) ? 'ja' : 'en',
    defaultMarginMm: 10,
    appearance: 'system',
  };
}
