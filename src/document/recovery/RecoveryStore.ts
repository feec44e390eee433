import type { DocumentReference } from '../../platform/DocumentAccess';
import type { JournalHeader } from '../../storage/JournalRepository';
import type { Storage } from '../../storage/Storage';
import type { Draft } from '../draft';
import { storeSnapshot } from '../history/storeSnapshot';
import { serializeFileText } from '../text/fileText';
import { replayJournal } from './replayJournal';

export interface RecoveredDocument {
  reference: DocumentReference;
  /** ISO 8601. */
  editedAt: string;
}

export interface RecoveredDraft {
  draft: Draft;
  /** null if the draft exists only in memory. */
  journalId: string | null;
}

/** The unsaved text of closed documents: the journals, and the drafts whose journal could not be written. */
export class RecoveryStore {
  private readonly memoryDrafts = new Set<Draft>();

  constructor(private readonly storage: Storage) {}

  retainDraft(draft: Draft): void {
    this.memoryDrafts.add(draft);
  }

  releaseDraft(draft: Draft): void {
    this.memoryDrafts.delete(draft);
  }

  listMemoryDocuments(): RecoveredDocument[] {
    return Array.from(this.memoryDrafts, ({ reference, editedAtMs }) => ({
      reference,
      editedAt: new Date(editedAtMs).toISOString(),
    }));
  }

  /** Rejects if the database fails. */
  async listJournalDocuments(): Promise<RecoveredDocument[]> {
    const headers = await this.storage.journals.listUnsavedJournals();
    return headers.map(({ reference, editedAt }) => ({ reference, editedAt }));
  }

  /** Returns the unsaved drafts of documentKeys, newest first. An unreadable journal is skipped and kept. */
  async findDrafts(documentKeys: string[]): Promise<RecoveredDraft[]> {
    const isMatch = ({ reference }: Draft | JournalHeader): boolean =>
      documentKeys.includes(reference.documentKey);
    const headers = await this.storage.journals.listUnsavedJournals().catch(() => []);
    const journalDrafts = await Promise.all(
      headers.filter(isMatch).map((header) => this.readJournal(header).catch(() => [])),
    );
    const memoryDrafts = Array.from(this.memoryDrafts).filter(isMatch).reverse();
    return [...memoryDrafts.map((draft) => ({ draft, journalId: null })), ...journalDrafts.flat()];
  }

  /** Turns superseded drafts into snapshots of documentKey. A draft whose snapshot fails is kept. */
  async archiveDrafts(drafts: RecoveredDraft[], documentKey: string): Promise<void> {
    const { snapshots, journals } = this.storage;
    for (const { draft, journalId } of drafts) {
      const storedText = serializeFileText(draft.revision.fileText);
      if (!(await storeSnapshot(snapshots, documentKey, 'conflictMine', storedText))) continue;
      if (journalId === null) this.releaseDraft(draft);
      else await journals.deleteJournal(journalId).catch(() => undefined);
    }
  }

  private async readJournal(header: JournalHeader): Promise<RecoveredDraft> {
    const entries = await this.storage.journals.readEntries(header.id);
    return { draft: replayJournal(header, entries), journalId: header.id };
  }
}
