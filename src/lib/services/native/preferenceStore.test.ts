import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createPreferenceStore } from './preferenceStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('writes to the storage named preferences', async () => {
  await createPreferenceStore().setItem('language', 'ja');

  expect(await createAsyncStorage('preferences').getItem('language')).toBe('ja');
});

test('returns null for a missing key', async () => {
  expect(await createPreferenceStore().getItem('missing')).toBeNull();
});
