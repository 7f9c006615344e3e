import type { Translations } from '../en';

export const exportImage: Translations['exportImage'] = {};
