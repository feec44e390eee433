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

/** Characters that match each other without caseSensitive, beyond the case folding of the RegExp i flag. */
const EQUIVALENCE_CLASSES = [
  { characters: "'‘’‚‛", source: "['‘’‚‛]" },
  { characters: '"“”„‟', source: '["“”„‟]' },
  // İ decomposes to I and U+0307.
  { characters: 'iIİ', source: '[iİ]\\u0307?' },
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

function createClusterSource(cluster: string, caseSensitive: boolean): string {
  const equivalenceClass = EQUIVALENCE_CLASSES.find(({ characters }) =>
    characters.includes(cluster.normalize()),
  );
  if (equivalenceClass && !caseSensitive) return equivalenceClass.source;
  const spellings = listCanonicalSpellings(cluster).map(escapeRegExp);
  return spellings.length === 1 ? spellings.join('') : `(?:${spellings.join('|')})`;
}

/**
 * The u flag makes a search several times slower. Only two kinds of letter need it to ignore case: those
 * outside the Basic Multilingual Plane, and those such as ß whose upper case is longer.
 */
function chooseFlags({ text, caseSensitive }: FindQuery): string {
  if (caseSensitive) return '';
  return text.toLowerCase().toUpperCase().length === [...text].length ? 'i' : 'iu';
}

/** A literal, non-empty query, compiled to regular expressions that keep the offsets of the searched text. */
export class SearchPattern {
  /** An upper bound for the length of a match, in UTF-16 code units. */
  readonly maxMatchLength: number;
  private readonly head: RegExp;
  /** The rest of a long query. Each must match where its predecessor ended. */
  private readonly continuations: RegExp[];

  constructor(query: FindQuery) {
    const clusters = query.text.replace(/\r\n?/g, '\n').match(CLUSTER) ?? [];
    const clusterSources = clusters.map((cluster) => createClusterSource(cluster, query.caseSensitive));
    const [headSource = '', ...continuationSources] = chunk(clusterSources, MAX_CLUSTERS_PER_REGEXP).map(
      (sources) => sources.join('') + NO_ACCENT_FOLLOWS,
    );
    const flags = chooseFlags(query);

    this.head = new RegExp(headSource, `g${flags}`);
    this.continuations = continuationSources.map((source) => new RegExp(source, `y${flags}`));
    // No spelling is longer than the decomposed one, except that an i can match two code units.
    this.maxMatchLength = 2 * query.text.normalize('NFD').length;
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
