import { z } from 'zod';
import type { SqlValue } from '../platform/Database';
import type { DocumentReference } from '../platform/DocumentAccess';

export const REFERENCE_COLUMNS = 'document_key, bookmark, display_name, location_label';

export const referenceRowSchema = z.object({
  document_key: z.string().min(1),
  bookmark: z.string().min(1),
  display_name: z.string(),
  location_label: z.string().catch(''),
});

export function readReference(row: z.infer<typeof referenceRowSchema>): DocumentReference {
  return {
    documentKey: row.document_key,
    bookmark: row.bookmark,
    displayName: row.display_name,
    locationLabel: row.location_label,
  };
}

/** In the order of REFERENCE_COLUMNS. */
export function getReferenceValues(reference: DocumentReference): SqlValue[] {
  return [reference.documentKey, reference.bookmark, reference.displayName, reference.locationLabel];
}

const lineEndingSchema = z.enum(['lf', 'crlf', 'cr']);

export type LineEnding = z.infer<typeof lineEndingSchema>;

/** Everything that is needed to reproduce a file's bytes. */
export interface StoredText {
  /** With the file's own line endings, and without the byte order mark. */
  text: string;
  hasByteOrderMark: boolean;
  /** The ending that new line breaks take. */
  lineEnding: LineEnding;
}

export const TEXT_COLUMNS = 'has_byte_order_mark, line_ending, text';

export const textRowSchema = z.object({
  has_byte_order_mark: z.number(),
  line_ending: lineEndingSchema,
  text: z.string(),
});

export function readStoredText(row: z.infer<typeof textRowSchema>): StoredText {
  return { text: row.text, hasByteOrderMark: row.has_byte_order_mark === 1, lineEnding: row.line_ending };
}

/** In the order of TEXT_COLUMNS. */
export function getTextValues(storedText: StoredText): SqlValue[] {
  return [storedText.hasByteOrderMark ? 1 : 0, storedText.lineEnding, storedText.text];
}
