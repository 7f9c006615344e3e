import { en } from './en';
import { ja } from './ja';

function listPlaceholders(translations, keyPath = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map(placeholder => `${keyPath}${key} ${placeholder}`)
      : listPlaceholders(value, `${keyPath}${key}.`),
  );
}

test('each Japanese string has the placeholders of its English string', () => {
  expect(new Set(listPlaceholders(ja))).toEqual(new Set(listPlaceholders(en)));
});
