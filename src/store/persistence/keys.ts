export const ROOT_KEY = 'tuckaway:root';

/**
 * Written after the first root. On iOS a key reads as null after a failed read, and the marker
 * distinguishes that from a fresh install. Its value is an upper bound of the chunk ids.
 */
export const MARKER_KEY = 'tuckaway:marker';

export function getChunkKey(chunkId: number): string {
  return `tuckaway:chunk:${chunkId}`;
}
