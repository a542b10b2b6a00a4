import type { Storage } from 'redux-persist';

import type { AppData } from '../../domain/types';
import type { StorageEngine } from './StorageEngine';

/** A state that is to be written before it is shown. */
export interface StagedWrite {
  data: AppData;
  /** "replace" may overwrite unreadable data. "erase" does too, then removes every key. */
  mode: 'update' | 'replace' | 'erase';
}

/** Presents the engine to redux-persist, which passes state objects through unserialized. */
export class PersistAdapter implements Storage {
  /** redux-persist swallows write errors, so callers await this promise instead. */
  latestWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly engine: StorageEngine,
    private readonly initialData: AppData,
  ) {}

  async getItem(): Promise<{ data: AppData }> {
    return { data: (await this.engine.loadData()) ?? this.initialData };
  }

  /** redux-persist also calls this after rehydration, failed or not, with nothing staged. */
  async setItem(_key: string, { staged }: { staged: StagedWrite | null }): Promise<void> {
    if (!staged) return;
    this.latestWrite = this.writeStaged(staged);
    await Promise.allSettled([this.latestWrite]);
  }

  removeItem(): Promise<void> {
    return this.writeStaged({ data: this.initialData, mode: 'erase' });
  }

  private async writeStaged({ data, mode }: StagedWrite): Promise<void> {
    if (mode !== 'update') await this.engine.allowOverwrite();
    await (mode === 'erase' ? this.engine.eraseData(data) : this.engine.saveData(data));
  }
}
