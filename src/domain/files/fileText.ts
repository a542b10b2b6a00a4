import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { MAX_FILE_MEGABYTES } from '../../constants/limits';
import { FileError } from './FileError';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Reads UTF-8, or UTF-16 with a byte order mark. */
export async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 1e6)
    throw new FileError('tooLarge', { limit: MAX_FILE_MEGABYTES });
  const text = legacyHookDecode(await file.readBytes());
  if (text.includes('\0')) throw new FileError('notText');
  if (text.includes('\ufffd')) throw new FileError('wrongEncoding');
  if (!/\S/.test(text)) throw new FileError('empty');
  return text;
}

export function isJsonObjectText(text: string): boolean {
  return /^\s*\{\s*"/.test(text);
}

export function parseJsonObject(text: string): Record<string, unknown> {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError('incomplete');
  }
}
