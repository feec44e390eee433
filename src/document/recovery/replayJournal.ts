import type { JournalEntry, JournalHeader } from '../../storage/JournalRepository';
import type { Draft, Revision } from '../draft';
import { applyChanges } from '../text/applyChanges';
import { createFileText } from '../text/fileText';

function replayEntry(previous: Revision | null, entry: JournalEntry): Revision {
  const { sequenceNumber } = entry;
  if ('storedText' in entry) return { sequenceNumber, fileText: createFileText(entry.storedText) };
  if (previous?.sequenceNumber !== sequenceNumber - 1) {
    throw new Error(`sequenceNumber ${sequenceNumber} does not follow ${previous?.sequenceNumber}`);
  }
  return { sequenceNumber, fileText: applyChanges(previous.fileText, JSON.parse(entry.changesJson)) };
}

/** Throws if the entries are damaged. */
export function replayJournal(header: JournalHeader, entries: JournalEntry[]): Draft {
  let revision: Revision | null = null;
  let pendingRevision: Revision | null = null;
  for (const entry of entries) {
    revision = replayEntry(revision, entry);
    if (entry.sequenceNumber === header.pendingSequenceNumber) pendingRevision = revision;
  }
  if (revision === null) throw new Error(`Journal ${header.id} has no entries`);
  const { reference, contentHash, savedSequenceNumber } = header;
  return {
    reference,
    revision,
    fileState: { contentHash, savedSequenceNumber, pendingRevision },
    readOnlyReason: null,
    editedAtMs: Date.parse(header.editedAt),
  };
}
