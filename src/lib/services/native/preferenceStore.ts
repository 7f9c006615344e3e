import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PreferenceStore } from '../services';

export function createPreferenceStore(): PreferenceStore {
  return createAsyncStorage('preferences');
}
