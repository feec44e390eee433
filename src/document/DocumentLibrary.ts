import { uniqBy } from 'es-toolkit';
import type { EditorPosition } from '../editor-protocol/commands';
import type { EditingMode } from '../editor-protocol/configuration';
import type { DocumentAccess, DocumentReference } from '../platform/DocumentAccess';
import type { RecentDocument } from '../storage/RecentRepository';
import type { Storage } from '../storage/Storage';
import type { RecoveredDocument, RecoveryStore } from './recovery/RecoveryStore';

export interface LibraryLists {
  recents: RecentDocument[];
  /** The documents with unsaved text that are neither open nor being closed. */
  recoveredDocuments: RecoveredDocument[];
}

export interface DocumentPreferences {
  position: EditorPosition;
  /** null unless the user chose a mode. */
  editingMode: EditingMode | null;
}

/** Keeps a file's bookmark valid and its unsaved text out of recoveredDocuments. */
export interface DocumentLease {
  getReference: () => DocumentReference;
}

/**
 * The recents, the recovered documents and the bookmarks that they hold. No method rejects:
 * Storage.statusStore reports database failures.
 */
export class DocumentLibrary {
  private readonly leases = new Set<DocumentLease>();

  constructor(
    private readonly documentAccess: DocumentAccess,
    private readonly storage: Storage,
    private readonly recovery: RecoveryStore,
    private readonly onListsChange: (lists: LibraryLists) => void,
  ) {}

  acquireLease(getReference: () => DocumentReference): DocumentLease {
    const lease = { getReference };
    this.leases.add(lease);
    return lease;
  }

  async releaseLease(lease: DocumentLease): Promise<void> {
    this.leases.delete(lease);
    await this.refreshLists();
    await this.releaseUnusedBookmarks([lease.getReference().bookmark]);
  }

  async refreshLists(): Promise<void> {
    // A close that finishes during the queries may have saved a journal that they still report.
    const earlierLeases = Array.from(this.leases);
    const [recents, journalDocuments] = await Promise.all([
      this.listRecents(),
      this.recovery.listJournalDocuments().catch(() => []),
    ]);
    const leasedKeys = [...earlierLeases, ...this.leases].map((lease) => lease.getReference().documentKey);
    const recoveredDocuments = uniqBy(
      [...this.recovery.listMemoryDocuments(), ...journalDocuments],
      ({ reference }) => reference.documentKey,
    ).filter(({ reference }) => !leasedKeys.includes(reference.documentKey));
    this.onListsChange({ recents, recoveredDocuments });
  }

  addRecent(reference: DocumentReference): Promise<void> {
    return this.changeRecents(() => this.storage.recents.addRecent(reference));
  }

  removeRecent(documentKey: string): Promise<void> {
    return this.changeRecents(() => this.storage.recents.deleteRecent(documentKey));
  }

  /** Transfers the recent, the position, the editing mode and the snapshots of previousKey to reference. */
  async moveDocument(previousKey: string, reference: DocumentReference): Promise<void> {
    const { recents, editingModes, snapshots } = this.storage;
    if (previousKey !== reference.documentKey) {
      await Promise.allSettled([
        editingModes.moveEditingMode(previousKey, reference.documentKey),
        snapshots.moveSnapshots(previousKey, reference.documentKey),
      ]);
    }
    await this.changeRecents(() => recents.moveRecent(previousKey, reference));
  }

  async readPreferences(documentKey: string): Promise<DocumentPreferences> {
    const [recents, editingMode] = await Promise.all([
      this.listRecents(),
      this.storage.editingModes.readEditingMode(documentKey).catch(() => null),
    ]);
    const recent = recents.find(({ reference }) => reference.documentKey === documentKey);
    return { position: recent?.position ?? { cursorOffset: 0, scrollOffset: 0 }, editingMode };
  }

  writePosition(documentKey: string, position: EditorPosition): Promise<void> {
    return this.storage.recents.writePosition(documentKey, position).catch(() => undefined);
  }

  writeEditingMode(documentKey: string, editingMode: EditingMode): Promise<void> {
    return this.storage.editingModes.writeEditingMode(documentKey, editingMode).catch(() => undefined);
  }

  /** Android caps the number of grants, and there all bookmarks of one file are one grant. */
  async releaseUnusedBookmarks(bookmarks: string[]): Promise<void> {
    const usedBookmarks = await this.listUsedBookmarks().catch(() => bookmarks);
    const unusedBookmarks = bookmarks.filter((bookmark) => !usedBookmarks.includes(bookmark));
    await Promise.allSettled(
      unusedBookmarks.map((bookmark) => this.documentAccess.releaseDocument(bookmark)),
    );
  }

  private async listUsedBookmarks(): Promise<string[]> {
    const earlierLeases = Array.from(this.leases);
    const storedDocuments = await Promise.all([
      this.storage.recents.listRecents(),
      this.recovery.listJournalDocuments(),
    ]);
    return [
      ...[...storedDocuments.flat(), ...this.recovery.listMemoryDocuments()].map(
        ({ reference }) => reference,
      ),
      ...[...earlierLeases, ...this.leases].map((lease) => lease.getReference()),
    ].map((reference) => reference.bookmark);
  }

  private listRecents(): Promise<RecentDocument[]> {
    return this.storage.recents.listRecents().catch(() => []);
  }

  private async changeRecents(writeChange: () => Promise<void>): Promise<void> {
    // The database runs calls in order, so the list precedes the change.
    const [previousRecents] = await Promise.all([this.listRecents(), writeChange().catch(() => undefined)]);
    await this.refreshLists();
    await this.releaseUnusedBookmarks(previousRecents.map(({ reference }) => reference.bookmark));
  }
}
