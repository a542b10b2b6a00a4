import { shallowEqual } from 'react-redux';

import type { AppData, Catalog, RecordsByMonth } from '../../domain/types';
import { listChunkIds, type ChunkStore } from './ChunkStore';
import { assertStoredData } from '../../domain/storedDataErrors';
import { decodeRecords, encodeRecords } from './recordCodec';
import type { Root } from './root';
import { applyTail, buildTail, listChangedMonths } from './tail';

/** How one state is divided between the root and the chunks. */
export interface Layout {
  rootFields: Pick<Root, 'catalog' | 'months' | 'tail'>;
  catalog: Catalog;
  /** The records in the chunks, before the tail is applied. */
  chunkedRecords: RecordsByMonth;
}

const MAX_INLINE_CATALOG_LENGTH = 32 * 1024;

export function listReferencedChunkIds(layout: Layout | null): number[] {
  if (!layout) return [];
  const { catalog, months } = layout.rootFields;
  return [...Object.values(months), ...(Array.isArray(catalog) ? [catalog] : [])].flatMap(
    listChunkIds,
  );
}

async function readCatalog(chunks: ChunkStore, stored: Root['catalog']): Promise<Catalog> {
  const catalog: Catalog = Array.isArray(stored)
    ? JSON.parse(await chunks.readSegment(stored))
    : stored;
  const { goals, categories, rules, quickItems, milestones, settings } = catalog;
  assertStoredData(
    [goals, categories, rules, quickItems, milestones].every(Array.isArray) && settings,
    'the catalog lacks a required field',
  );
  return catalog;
}

export async function readLayout(
  chunks: ChunkStore,
  root: Root,
): Promise<{ layout: Layout; data: AppData }> {
  const catalog = await readCatalog(chunks, root.catalog);
  const monthEntries = await Promise.all(
    Object.entries(root.months).map(
      async ([month, segment]) =>
        [month, decodeRecords(JSON.parse(await chunks.readSegment(segment)))] as const,
    ),
  );
  const chunkedRecords = Object.fromEntries(monthEntries);
  return {
    layout: { rootFields: root, catalog, chunkedRecords },
    data: { ...catalog, records: applyTail(chunkedRecords, root.tail) },
  };
}

async function writeCatalog(
  chunks: ChunkStore,
  catalog: Catalog,
  previous: Layout | null,
): Promise<Root['catalog']> {
  if (previous && shallowEqual(previous.catalog, catalog)) return previous.rootFields.catalog;
  const text = JSON.stringify(catalog);
  return text.length > MAX_INLINE_CATALOG_LENGTH ? chunks.writeSegment(text) : catalog;
}

async function writeChangedMonths(
  chunks: ChunkStore,
  records: RecordsByMonth,
  previous: Layout | null,
): Promise<Root['months']> {
  const months = { ...previous?.rootFields.months };
  for (const month of listChangedMonths(previous?.chunkedRecords ?? {}, records)) {
    const monthRecords = records[month];
    if (monthRecords)
      months[month] = await chunks.writeSegment(JSON.stringify(encodeRecords(monthRecords)));
    else delete months[month];
  }
  return months;
}

/** Writes the chunks that `data` needs beyond those of `previous`. An ordinary change needs none. */
export async function writeLayout(
  chunks: ChunkStore,
  data: AppData,
  previous: Layout | null,
): Promise<Layout> {
  const { records, ...catalog } = data;
  const storedCatalog = await writeCatalog(chunks, catalog, previous);
  const chunkedRecords = previous?.chunkedRecords ?? {};

  const tail = buildTail(chunkedRecords, records);
  if (tail) {
    const months = previous?.rootFields.months ?? {};
    return { rootFields: { catalog: storedCatalog, months, tail }, catalog, chunkedRecords };
  }

  const months = await writeChangedMonths(chunks, records, previous);
  return {
    rootFields: { catalog: storedCatalog, months, tail: [] },
    catalog,
    chunkedRecords: records,
  };
}
