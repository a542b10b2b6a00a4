import { getChunkKey, MARKER_KEY, ROOT_KEY } from '../src/store/persistence/keys';
import { listReferencedChunkIds } from '../src/store/persistence/layout';

/** Returns the keys in `storage` that its root does not account for. */
export function listStrayKeys({ values }) {
  if (!values.has(ROOT_KEY)) return [...values.keys()];
  const chunkKeys = listReferencedChunkIds({ rootFields: JSON.parse(values.get(ROOT_KEY)) }).map(
    getChunkKey,
  );
  const expectedKeys = new Set([ROOT_KEY, MARKER_KEY, ...chunkKeys]);
  return [...values.keys()].filter((key) => !expectedKeys.has(key));
}
