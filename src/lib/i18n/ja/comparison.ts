import type { Translations } from '../en';

export const comparison: Translations['comparison'] = {};
