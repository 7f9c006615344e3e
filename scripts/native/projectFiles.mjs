import { readdirSync, readFileSync } from 'node:fs';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function listFontFileNames() {
  return readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));
}

/** Returns the dependencies in package.json that ship a podspec or an android directory. */
export function listNativePackageNames() {
  const packageNames = Object.keys(readJson('package.json').dependencies);
  return packageNames.filter(name => name !== 'react-native' && hasNativeCode(name));
}

function hasNativeCode(packageName) {
  const entryNames = readdirSync(`node_modules/${packageName}`);
  return entryNames.some(name => name === 'android' || name.endsWith('.podspec'));
}
