import { chunk, escapeRegExp, uniq } from 'es-toolkit';

export interface FindQuery {
  text: string;
  caseSensitive: boolean;
}

/** UTF-16 offsets. to is exclusive. */
export interface Match {
  from: number;
  to: number;
}

/** A base character with its combining marks or trailing Hangul jamo. */
const CLUSTER = /[^][\p{M}\u1160-\u11ff]*/gu;

/** Rejects a match that ends inside a decomposed character: Latin, Greek, Cyrillic, Arabic, Hangul or kana. */
const NO_ACCENT_FOLLOWS = '(?![\\u0300-\\u036f\\u0653-\\u0655\\u1160-\\u11ff\\u3099\\u309a])';

/** What matches without caseSensitive, in addition to the case folding of the RegExp i flag. */
const EQUIVALENT_SPELLINGS = [
  ["'", '‘', '’', '‚', '‛'],
  ['"', '“', '”', '„', '‟'],
  ['i', 'I', 'İ', 'I\u0307'],
];

/** V8 overflows its stack when it compiles a RegExp of about 10,000 characters. */
const MAX_CLUSTERS_PER_REGEXP = 500;

/** Returns the composed, decomposed and partly composed spellings. Vietnamese keyboards type the last. */
function listCanonicalSpellings(cluster: string): string[] {
  const decomposed = cluster.normalize('NFD');
  const composed = cluster.normalize('NFC');
  const [base = '', ...marks] = decomposed;
  const partlyComposed = marks
    .map(
      (mark, index) => (base + mark).normalize('NFC') + marks.filter((_, other) => other !== index).join(''),
    )
    .filter((spelling) => spelling.normalize('NFC') === composed);
  return uniq([cluster, composed, decomposed, ...partlyComposed]);
}

function listSpellings(cluster: string, caseSensitive: boolean): string[] {
  const equivalents = caseSensitive
    ? undefined
    : EQUIVALENT_SPELLINGS.find((spellings) => spellings.includes(cluster));
  return equivalents ?? listCanonicalSpellings(cluster);
}

function createAlternation(spellings: string[]): string {
  const alternation = spellings.map(escapeRegExp).join('|');
  return spellings.length === 1 ? alternation : `(?:${alternation})`;
}

/** A literal, non-empty query, compiled to regular expressions that keep the offsets of the searched text. */
export class SearchPattern {
  /** An upper bound for the length of a match, in UTF-16 code units. */
  readonly maxMatchLength: number;
  private readonly head: RegExp;
  /** The rest of a long query. Each must match where its predecessor ended. */
  private readonly continuations: RegExp[];

  constructor({ text, caseSensitive }: FindQuery) {
    const clusters = text.replace(/\r\n?/g, '\n').match(CLUSTER) ?? [];
    const spellingsByCluster = clusters.map((cluster) => listSpellings(cluster, caseSensitive));
    const [headSource = '', ...continuationSources] = chunk(
      spellingsByCluster.map(createAlternation),
      MAX_CLUSTERS_PER_REGEXP,
    ).map((alternations) => alternations.join('') + NO_ACCENT_FOLLOWS);
    const flags = caseSensitive ? 'u' : 'iu';

    this.head = new RegExp(headSource, `g${flags}`);
    this.continuations = continuationSources.map((source) => new RegExp(source, `y${flags}`));
    this.maxMatchLength = spellingsByCluster.reduce(
      (length, spellings) => length + Math.max(...spellings.map((spelling) => spelling.length)),
      0,
    );
  }

  /** Returns the first match in text that starts at or after startIndex. */
  findMatch(text: string, startIndex: number): Match | null {
    this.head.lastIndex = startIndex;
    for (let result = this.head.exec(text); result; result = this.head.exec(text)) {
      const to = this.matchContinuations(text, this.head.lastIndex);
      if (to !== null) return { from: result.index, to };
      // With the u flag, a lastIndex inside a surrogate pair would find the same match again.
      const [firstCodePoint = ''] = result[0];
      this.head.lastIndex = result.index + firstCodePoint.length;
    }
    return null;
  }

  /** Returns the index at which the last continuation ends, or null if one of them does not match. */
  private matchContinuations(text: string, startIndex: number): number | null {
    let index = startIndex;
    for (const continuation of this.continuations) {
      continuation.lastIndex = index;
      if (!continuation.test(text)) return null;
      index = continuation.lastIndex;
    }
    return index;
  }
}
