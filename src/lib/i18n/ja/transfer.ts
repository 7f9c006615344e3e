import type { Translations } from '../en';

export const transfer: Translations['transfer'] = {};
