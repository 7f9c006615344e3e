import type { Translations } from '../en';

export const diagram: Translations['diagram'] = {};
