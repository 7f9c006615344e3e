import type { Services } from '../src/lib/services/services';
import { downloadFile, pickTextFile, readFontBase64 } from './fakes/browserFiles';
import { openBrowserDatabase } from './fakes/openBrowserDatabase';

export function createPreviewServices(): Services {
  return {
    openDatabase: openBrowserDatabase,
    preferenceStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    shareFile: async file => downloadFile(file),
    // The preview writes no temporary files.
    deleteOldExports: async () => {},
    async saveToPhotos(file) {
      if (new URLSearchParams(location.search).get('photos') === 'denied') return 'denied';
      downloadFile(file);
      return 'saved';
    },
    pickTextFile,
    playHapticTick: () => {},
    readFontBase64,
    getSystemLocale: () => navigator.language,
  };
}
