import { format } from 'date-fns/format';

import type { Language } from '../records/settings';

const DATE_TIME_PATTERNS: Record<Language, string> = {
  en: 'MMM d, yyyy, HH:mm',
  ja: 'yyyy年M月d日 HH:mm',
};

/** Formats an ISO 8601 `timestamp` in the phone's time zone. */
export function formatDateTime(timestamp: string, language: Language): string {
  return format(new Date(timestamp), DATE_TIME_PATTERNS[language]);
}
