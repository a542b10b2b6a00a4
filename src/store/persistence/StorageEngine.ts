import type { AppData } from '../../domain/types';
import type { KeyValueStorage } from '../../services/types';
import { ChunkStore } from './ChunkStore';
import { assertStoredData } from '../../domain/storedDataErrors';
import { MARKER_KEY, ROOT_KEY } from './keys';
import { listReferencedChunkIds, readLayout, writeLayout, type Layout } from './layout';
import { FORMAT_VERSION, migrateData } from '../../domain/migrations';
import { parseRoot, serializeRoot } from './root';
import { getChunkIdLimit, scanStorage } from './storageScan';

/** Cleanup never decides whether a change succeeded. What fails is retried later. */
function ignoreCleanupError(): void {}

/**
 * Persists `AppData` as write-once chunks and one root. The root write is the only commit point,
 * so an interruption leaves the old state or the new. Callers must not overlap calls.
 */
export class StorageEngine {
  private chunks: ChunkStore | null = null;
  private layout: Layout | null = null;
  private marker: string | null = null;
  private launchCleanup: Promise<void> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to null on a fresh install. After a rejection the engine refuses to write. */
  async loadData(): Promise<AppData | null> {
    const [rootText, marker] = await Promise.all([
      this.storage.getItem(ROOT_KEY),
      this.storage.getItem(MARKER_KEY),
    ]);
    this.marker = marker;
    if (rootText === null) {
      assertStoredData(marker === null, 'the marker exists but the root is missing');
      this.enableWrites(new ChunkStore(this.storage));
      return null;
    }

    const root = parseRoot(rootText);
    const chunks = new ChunkStore(this.storage, root.nextChunkId, root.obsoleteChunkIds);
    const { layout, data } = await readLayout(chunks, root);
    const obsoleteIds = new Set(chunks.obsoleteIds);
    assertStoredData(
      listReferencedChunkIds(layout).every((id) => id < chunks.nextId && !obsoleteIds.has(id)),
      'the root marks a referenced chunk for removal',
    );
    const migratedData = migrateData(data, root.version);
    this.layout = layout;
    this.enableWrites(chunks);
    return migratedData;
  }

  /** Lets the next save replace unreadable data, which stays in storage until that save commits. */
  async allowOverwrite(): Promise<void> {
    if (this.chunks) return;
    const { chunkIds, chunkIdLimit } = await scanStorage(this.storage);
    this.chunks = new ChunkStore(this.storage, chunkIdLimit, chunkIds);
  }

  async saveData(data: AppData): Promise<void> {
    const chunks = await this.getWritableChunks();
    await this.commitLayout(chunks, await writeLayout(chunks, data, this.layout));
    await this.finishCommit(chunks).catch(ignoreCleanupError);
  }

  /** Commits `initialData`, then removes every key. */
  async eraseData(initialData: AppData): Promise<void> {
    const chunks = await this.getWritableChunks();
    await this.commitLayout(chunks, await writeLayout(chunks, initialData, null));
    await this.removeAllKeys(chunks).catch(ignoreCleanupError);
  }

  private enableWrites(chunks: ChunkStore): void {
    this.chunks = chunks;
    this.launchCleanup = chunks
      .removeUncommittedChunks()
      .then(() => this.finishCommit(chunks))
      .catch(ignoreCleanupError);
  }

  private async getWritableChunks(): Promise<ChunkStore> {
    await this.launchCleanup;
    if (!this.chunks) throw new Error('Cannot write: the stored data has not been loaded');
    return this.chunks;
  }

  private listObsoleteChunkIds(chunks: ChunkStore, layout: Layout): number[] {
    const previous = this.layout?.rootFields;
    const { catalog, months } = layout.rootFields;
    if (previous?.months === months && previous.catalog === catalog) return chunks.obsoleteIds;

    const referencedIds = new Set(listReferencedChunkIds(layout));
    return [...chunks.obsoleteIds, ...listReferencedChunkIds(this.layout)].filter(
      (chunkId) => !referencedIds.has(chunkId),
    );
  }

  private async commitLayout(chunks: ChunkStore, layout: Layout): Promise<void> {
    const obsoleteChunkIds = this.listObsoleteChunkIds(chunks, layout);
    await this.storage.setItem(
      ROOT_KEY,
      serializeRoot({
        version: FORMAT_VERSION,
        ...layout.rootFields,
        nextChunkId: chunks.nextId,
        obsoleteChunkIds,
      }),
    );
    this.layout = layout;
    chunks.obsoleteIds = obsoleteChunkIds;
  }

  private async finishCommit(chunks: ChunkStore): Promise<void> {
    const marker = String(getChunkIdLimit(chunks.nextId));
    if (this.layout && marker !== this.marker) {
      await this.storage.setItem(MARKER_KEY, marker);
      this.marker = marker;
    }
    await chunks.removeObsoleteChunks();
  }

  private async removeAllKeys(chunks: ChunkStore): Promise<void> {
    await chunks.removeObsoleteChunks();
    await chunks.removeUncommittedChunks();
    // The marker goes first, because a marker without a root reads as a failed read.
    this.marker = null;
    await this.storage.removeItem(MARKER_KEY);
    await this.storage.removeItem(ROOT_KEY);
    this.layout = null;
    this.chunks = new ChunkStore(this.storage);
  }
}
