import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Skia needs WebGL, which SwiftShader provides on a machine without a GPU.
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] };
}
