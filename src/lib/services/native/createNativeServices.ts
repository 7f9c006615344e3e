import type { Services } from '../services';
import { openDatabase } from './database';
import { pickTextFile } from './documentPicker';
import { deleteOldExports, readFontBase64 } from './fileSystem';
import { playHapticTick } from './haptics';
import { saveToPhotos } from './photoLibrary';
import { createPreferenceStore } from './preferenceStore';
import { shareFile } from './shareSheet';

export function createNativeServices(): Services {
  return {
    openDatabase,
    preferenceStore: createPreferenceStore(),
    shareFile,
    deleteOldExports,
    saveToPhotos,
    pickTextFile,
    playHapticTick,
    readFontBase64,
    getSystemLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
