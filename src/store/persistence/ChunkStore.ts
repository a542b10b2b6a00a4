import type { KeyValueStorage } from '../../services/types';
import { assertStoredData } from '../../domain/storedDataErrors';
import { getChunkKey } from './keys';

/** Locates one JSON text that is stored in consecutive chunks. */
export type Segment = [firstChunkId: number, chunkCount: number, textLength: number];

// A UTF-16 code unit takes at most 3 UTF-8 bytes, which keeps each value under 1 MB.
const MAX_CHUNK_LENGTH = 330_000;

export function listChunkIds([firstChunkId, chunkCount]: Segment): number[] {
  return Array.from({ length: chunkCount }, (_, offset) => firstChunkId + offset);
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Stores write-once chunks under ascending ids. Storage cannot list its keys, so every
 * unreferenced chunk is either in `obsoleteIds` or in the contiguous run that starts at `nextId`.
 */
export class ChunkStore {
  constructor(
    private readonly storage: KeyValueStorage,
    public nextId: number = 0,
    public obsoleteIds: number[] = [],
  ) {}

  async readSegment(segment: Segment): Promise<string> {
    const parts = await Promise.all(
      listChunkIds(segment).map((chunkId) => this.storage.getItem(getChunkKey(chunkId))),
    );
    const text = parts.join('');
    const [firstChunkId, , textLength] = segment;
    assertStoredData(
      text.length === textLength,
      `segment ${firstChunkId} has length ${text.length}, expected ${textLength}`,
    );
    return text;
  }

  /** The new chunks count as obsolete until a root that references them is committed. */
  async writeSegment(text: string): Promise<Segment> {
    const firstChunkId = this.nextId;
    for (const part of splitText(text)) {
      await this.storage.setItem(getChunkKey(this.nextId), part);
      this.obsoleteIds.push(this.nextId);
      this.nextId += 1;
    }
    return [firstChunkId, this.nextId - firstChunkId, text.length];
  }

  /** Call only when the stored root is known not to reference `obsoleteIds`. */
  async removeObsoleteChunks(): Promise<void> {
    for (const chunkId of this.obsoleteIds) await this.storage.removeItem(getChunkKey(chunkId));
    this.obsoleteIds = [];
  }

  /** Removes the chunks of a write that was interrupted before its root. */
  async removeUncommittedChunks(): Promise<void> {
    let endId = this.nextId;
    while ((await this.storage.getItem(getChunkKey(endId))) !== null) endId += 1;
    // Descending order keeps the run contiguous if this is interrupted too.
    for (let chunkId = endId - 1; chunkId >= this.nextId; chunkId -= 1) {
      await this.storage.removeItem(getChunkKey(chunkId));
    }
  }
}
