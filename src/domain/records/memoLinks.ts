import { find } from 'linkifyjs';

export interface ParsedMemo {
  /** The memo on one line, without its links. */
  text: string;
  /** Distinct http(s) URLs in order of appearance. */
  urls: string[];
}

const HTTP_SCHEME_PATTERN = /https?:\/\//i;
// linkifyjs treats CJK punctuation and curly quotes as part of a path.
const URL_CANDIDATE_PATTERN = /\bhttps?:\/\/[^\s、。，！？「」（）“”‘’«»…]+/gi;

export function parseMemo(memo: string): ParsedMemo {
  const urls = new Set<string>();
  const text = memo.replace(URL_CANDIDATE_PATTERN, (candidate) => {
    let remainder = candidate;
    for (const { value } of find(candidate, 'url')) {
      if (value.search(HTTP_SCHEME_PATTERN) !== 0) continue;
      urls.add(value);
      remainder = remainder.replace(value, '');
    }
    return remainder;
  });
  return { text: text.replace(/\s+/g, ' ').trim(), urls: [...urls] };
}
