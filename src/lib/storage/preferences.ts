import * as v from 'valibot';

import { settingsSchema, type Settings } from '../records/settings';
import type { PreferenceStore } from '../services/services';
import { parseJson } from './parseJson';

const SETTINGS_KEY = 'settings';

/** Returns null when no valid settings are stored. */
export async function readSettings(store: PreferenceStore): Promise<Settings | null> {
  const result = v.safeParse(settingsSchema, parseJson(await store.getItem(SETTINGS_KEY)));
  return result.success ? result.output : null;
}

export function writeSettings(store: PreferenceStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
