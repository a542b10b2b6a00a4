import type { KeyValueStorage } from '../../services/types';
import { getChunkKey, MARKER_KEY, ROOT_KEY } from './keys';

export interface StorageScan {
  /** Raw values by key. A key whose read failed maps to null. */
  values: Record<string, string | null>;
  chunkIds: number[];
  /** Greater than every chunk id in use. */
  chunkIdLimit: number;
}

// A coarse limit means that the marker is rarely rewritten.
const CHUNK_ID_LIMIT_STEP = 1024;

export function getChunkIdLimit(nextChunkId: number): number {
  return (Math.floor(nextChunkId / CHUNK_ID_LIMIT_STEP) + 1) * CHUNK_ID_LIMIT_STEP;
}

/** Finds the app's keys without relying on the root, for when the root is unreadable. */
export async function scanStorage(storage: KeyValueStorage): Promise<StorageScan> {
  const values: StorageScan['values'] = {};

  async function probeKey(key: string): Promise<boolean> {
    try {
      const value = await storage.getItem(key);
      if (value !== null) values[key] = value;
    } catch {
      values[key] = null;
    }
    return key in values;
  }

  await probeKey(ROOT_KEY);
  await probeKey(MARKER_KEY);

  const chunkIds: number[] = [];
  const marker = values[MARKER_KEY] ?? '';
  let chunkIdLimit = /^\d{1,6}$/.test(marker) ? Number(marker) : CHUNK_ID_LIMIT_STEP;
  for (let chunkId = 0; chunkId < chunkIdLimit; chunkId += 1) {
    const key = getChunkKey(chunkId);
    if (await probeKey(key)) chunkIds.push(chunkId);
    // The marker is written after the root, so it can lag behind the chunks.
    if (values[key]) chunkIdLimit = Math.max(chunkIdLimit, getChunkIdLimit(chunkId + 1));
  }
  return { values, chunkIds, chunkIdLimit };
}
