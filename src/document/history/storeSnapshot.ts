import type { StoredText } from '../../storage/columns';
import type { SnapshotReason, SnapshotRepository } from '../../storage/SnapshotRepository';
import { countWords } from '../../text/countWords';

/** In UTF-16 code units. Without a JIT, counting a longer text stalls the interface. */
const MAX_COUNTED_LENGTH = 1024 * 1024;

/** Resolves to false if the database failed. An empty text needs no snapshot. */
export async function storeSnapshot(
  snapshots: SnapshotRepository,
  documentKey: string,
  reason: SnapshotReason,
  storedText: StoredText,
): Promise<boolean> {
  if (storedText.text === '') return true;
  const wordCount = storedText.text.length > MAX_COUNTED_LENGTH ? null : countWords(storedText.text);
  try {
    await snapshots.addSnapshot({ documentKey, reason, wordCount, storedText });
    return true;
  } catch {
    return false;
  }
}
