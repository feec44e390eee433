import { Mutex } from 'async-mutex';
import type { ChangeSetJson } from '../../editor-protocol/events';
import type { JournalEntry, JournalHeader, JournalRepository } from '../../storage/JournalRepository';
import { type Draft, hasUnsavedText, type Revision } from '../draft';
import { serializeFileText } from '../text/fileText';

/** Beyond either limit, the current text replaces the journal. This bounds its size and its replay time. */
export const MAX_JOURNAL_EDIT_COUNT = 2000;
const MAX_JOURNAL_JSON_LENGTH = 500_000;

/** The edits that follow the journal's base text. */
interface EditLog {
  unwrittenEntries: JournalEntry[];
  editCount: number;
  jsonLength: number;
}

function createJournalId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

function createTextEntry({ sequenceNumber, fileText }: Revision): JournalEntry {
  return { sequenceNumber, storedText: serializeFileText(fileText) };
}

/**
 * Keeps the recovery copy of one draft up to date. One transaction runs at a time, and edits that arrive
 * meanwhile share the next. No method rejects.
 */
export class JournalWriter {
  /** True if the last transaction failed. */
  hasFailed = false;
  /** null if the stored journal cannot be continued, so that the next transaction stores the whole text. */
  private editLog: EditLog | null = null;
  private readonly mutex = new Mutex();

  /** journalId is the journal that draft was recovered from, if any. */
  constructor(
    private readonly draft: Draft,
    private readonly journals: JournalRepository,
    private journalId: string | null,
    private readonly onStatusChange: () => void,
  ) {}

  /** Call after the changes were applied to the draft. */
  appendEdit(changes: ChangeSetJson): void {
    // Repairing the journal copies the whole text, so it is left to the flush of the next save.
    if (this.hasFailed && this.editLog === null) return;
    const isFlushQueued = this.editLog !== null && this.editLog.unwrittenEntries.length > 0;
    this.logEdit(changes);
    if (!isFlushQueued) void this.flush();
  }

  /** Stores the draft's current state. */
  flush(): Promise<void> {
    return this.mutex.runExclusive(() => this.writeDraft());
  }

  /**
   * Call when the draft's text was replaced. The old journal is deleted only if isTextPreserved resolves to
   * true. Otherwise it remains as recovered text.
   */
  restartJournal(isTextPreserved: Promise<boolean>): Promise<void> {
    this.editLog = null;
    const replacedId = this.journalId;
    this.journalId = null;
    return this.mutex.runExclusive(async () => {
      await this.writeDraft();
      if (replacedId !== null && (await isTextPreserved)) await this.deleteJournal(replacedId);
    });
  }

  /** Deletes the journal if its text is in the file. The next session may take over one that remains. */
  closeJournal(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (hasUnsavedText(this.draft)) {
        await this.writeDraft();
      } else if (this.journalId !== null) {
        const savedId = this.journalId;
        this.journalId = null;
        await this.deleteJournal(savedId);
      }
      this.editLog = null;
    });
  }

  private logEdit(changes: ChangeSetJson): void {
    const { editLog } = this;
    if (editLog === null) return;
    const changesJson = JSON.stringify(changes);
    editLog.unwrittenEntries.push({ sequenceNumber: this.draft.revision.sequenceNumber, changesJson });
    editLog.editCount++;
    editLog.jsonLength += changesJson.length;
    if (editLog.editCount > MAX_JOURNAL_EDIT_COUNT || editLog.jsonLength > MAX_JOURNAL_JSON_LENGTH) {
      this.editLog = null;
    }
  }

  private async writeDraft(): Promise<void> {
    try {
      if (this.journalId !== null && this.editLog !== null) {
        const entries = this.editLog.unwrittenEntries.splice(0);
        await this.journals.updateJournal(this.createHeader(this.journalId), entries);
      } else if (this.journalId !== null || hasUnsavedText(this.draft)) {
        await this.replaceJournal();
      }
      this.hasFailed = false;
    } catch {
      this.hasFailed = true;
      this.editLog = null;
    }
    this.onStatusChange();
  }

  /** The new journal has a new id, because another session may have taken over the old one. */
  private async replaceJournal(): Promise<void> {
    const { revision, fileState } = this.draft;
    const revisions = new Set([fileState.pendingRevision ?? revision, revision]);
    const replacedId = this.journalId;
    const id = createJournalId();
    this.journalId = id;
    this.editLog = { unwrittenEntries: [], editCount: 0, jsonLength: 0 };
    try {
      const entries = Array.from(revisions, createTextEntry);
      await this.journals.createJournal(this.createHeader(id), entries, replacedId);
    } catch (error) {
      if (this.journalId === id) this.journalId = replacedId;
      throw error;
    }
  }

  /** A journal that cannot be deleted is harmless: recovery compares it with the file. */
  private deleteJournal(id: string): Promise<void> {
    return this.journals.deleteJournal(id).catch(() => undefined);
  }

  private createHeader(id: string): JournalHeader {
    const { reference, revision, fileState, editedAtMs } = this.draft;
    return {
      id,
      reference,
      editedAt: new Date(editedAtMs).toISOString(),
      contentHash: fileState.contentHash,
      lastSequenceNumber: revision.sequenceNumber,
      savedSequenceNumber: fileState.savedSequenceNumber,
      pendingSequenceNumber: fileState.pendingRevision?.sequenceNumber ?? null,
    };
  }
}
