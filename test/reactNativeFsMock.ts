// An in-memory @dr.pogodin/react-native-fs. Like the package, it does not decode percent escapes,
// does not create a file's parent directory, and rejects a missing path.
import { Buffer } from 'node:buffer';
import { basename, dirname } from 'node:path/posix';

type Encoding = 'base64' | 'utf8';

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const MainBundlePath = '/RackGauge.app';

export const mkdir = jest.fn();
export const readdir = jest.fn();
export const readFile = jest.fn();
export const readFileAssets = jest.fn();
export const stat = jest.fn();
export const unlink = jest.fn();
export const writeFile = jest.fn();

const files = new Map<string, Buffer>();
const directories = new Set<string>();

function addDirectory(path: string): void {
  directories.add(path);
  if (path !== dirname(path)) addDirectory(dirname(path));
}

function assertExists(path: string): void {
  if (!hasPath(path)) throw new Error(`ENOENT: ${path}`);
}

function getFileBytes(path: string): Buffer {
  const bytes = files.get(path);
  if (bytes === undefined) throw new Error(`ENOENT: ${path}`);
  return bytes;
}

function listPaths(): string[] {
  return [...directories, ...files.keys()];
}

export function hasPath(path: string): boolean {
  return directories.has(path) || files.has(path);
}

export function listFilePaths(): string[] {
  return [...files.keys()];
}

export function addFile(path: string, text: string): void {
  addDirectory(dirname(path));
  files.set(path, Buffer.from(text));
}

/** Empties the file system and installs the implementations. Call it after jest.resetAllMocks. */
export function resetFileSystem(): void {
  files.clear();
  directories.clear();

  mkdir.mockImplementation(async (path: string) => addDirectory(path));
  stat.mockImplementation(async (path: string) => ({ size: getFileBytes(path).length }));
  readFile.mockImplementation(async (path: string, encoding: Encoding) =>
    getFileBytes(path).toString(encoding),
  );
  readdir.mockImplementation(async (path: string) => {
    assertExists(path);
    const childPaths = listPaths().filter(entryPath => dirname(entryPath) === path);
    return childPaths.map(childPath => basename(childPath));
  });
  writeFile.mockImplementation(async (path: string, content: string, encoding: Encoding) => {
    assertExists(dirname(path));
    files.set(path, Buffer.from(content, encoding));
  });
  unlink.mockImplementation(async (path: string) => {
    assertExists(path);
    for (const entryPath of listPaths()) {
      if (entryPath !== path && !entryPath.startsWith(`${path}/`)) continue;
      files.delete(entryPath);
      directories.delete(entryPath);
    }
  });
}
