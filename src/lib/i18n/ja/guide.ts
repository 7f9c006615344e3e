import type { Translations } from '../en';

export const guide: Translations['guide'] = {};
