import type { Catalog, Month } from '../../domain/types';
import type { Segment } from './ChunkStore';
import { assertStoredData } from '../../domain/storedDataErrors';
import { assertSupportedVersion } from '../../domain/migrations';
import type { Tail } from './tail';

/** The one mutable value in storage. Writing it commits a change. */
export interface Root {
  version: number;
  /** Inline while it is small. */
  catalog: Catalog | Segment;
  months: Record<Month, Segment>;
  tail: Tail;
  nextChunkId: number;
  obsoleteChunkIds: number[];
}

// On iOS, AsyncStorage does not atomically replace a value that shrinks to 1,024 characters.
const MIN_ROOT_LENGTH = 1025;

export function serializeRoot(root: Root): string {
  return JSON.stringify(root).padEnd(MIN_ROOT_LENGTH);
}

export function parseRoot(text: string): Root {
  const root: Root = JSON.parse(text);
  assertSupportedVersion(root.version);
  assertStoredData(
    root.catalog &&
      root.months &&
      Array.isArray(root.tail) &&
      Number.isInteger(root.nextChunkId) &&
      Array.isArray(root.obsoleteChunkIds),
    'the root lacks a required field',
  );
  return root;
}
