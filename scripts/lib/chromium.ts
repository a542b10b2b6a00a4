import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
