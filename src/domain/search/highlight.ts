import { foldText } from './foldText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// A character with the marks that folding may merge into it: accents, kana voicing, Hangul jamo.
const CLUSTER_PATTERN =
  /[^](?:[\u0300-\u036f]|[\u3099\u309a]|[\uff9e\uff9f]|[\u1160-\u11ff]|\ufe0f)*/gu;
const LEADING_CONTEXT_LENGTH = 12;

function findMatchedClusters(clusters: string[], terms: readonly string[]): Set<number> {
  const foldedClusters = clusters.map(foldText);
  const foldedText = foldedClusters.join('');
  // Folding can change lengths, so each folded offset is mapped back to its cluster.
  const clusterIndexes = foldedClusters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    for (
      let offset = foldedText.indexOf(term);
      offset !== -1;
      offset = foldedText.indexOf(term, offset + term.length)
    ) {
      clusterIndexes
        .slice(offset, offset + term.length)
        .forEach((index) => matchedIndexes.add(index));
    }
  }
  return matchedIndexes;
}

/**
 * Splits `text` at the occurrences of the folded `terms`. Long text before the first match is
 * elided, so that the match is visible in a truncated row.
 */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  const clusters = text.match(CLUSTER_PATTERN) ?? [];
  const matchedIndexes = findMatchedClusters(clusters, terms);
  const firstMatchIndex = clusters.findIndex((_, index) => matchedIndexes.has(index));
  const startIndex =
    firstMatchIndex > 2 * LEADING_CONTEXT_LENGTH ? firstMatchIndex - LEADING_CONTEXT_LENGTH : 0;

  const segments: TextSegment[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  clusters.slice(startIndex).forEach((cluster, offset) => {
    const isMatch = matchedIndexes.has(startIndex + offset);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  });
  return segments;
}
