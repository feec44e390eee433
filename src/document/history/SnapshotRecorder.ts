import type { ChangeSetJson } from '../../editor-protocol/events';
import type { DocumentContents } from '../../platform/DocumentAccess';
import type { SnapshotReason, SnapshotRepository } from '../../storage/SnapshotRepository';
import type { Draft } from '../draft';
import { measureChanges } from '../text/changeSets';
import { serializeFileText } from '../text/fileText';
import { detectLineEnding } from '../text/lineEndings';
import { isLargeDeletion } from './isLargeDeletion';
import { storeSnapshot } from './storeSnapshot';

export const SNAPSHOT_INTERVAL_MS = 10 * 60 * 1000;

/**
 * Takes the snapshots of one open document. Each reaches the database's queue synchronously, and so before
 * the journal entry and the write that replace its text. The promises resolve to false if the database failed.
 */
export class SnapshotRecorder {
  /** null until the first edit of the loaded text. */
  private intervalStartMs: number | null = null;

  constructor(
    private readonly draft: Draft,
    private readonly snapshots: SnapshotRepository,
  ) {}

  /** Call before the changes are applied to the draft. */
  recordBeforeEdit(changes: ChangeSetJson, isReplaceAll: boolean): void {
    const reason = this.getReasonForEdit(changes, isReplaceAll);
    if (reason === null) return;
    this.intervalStartMs = Date.now();
    void this.recordDraft(reason);
  }

  /** Makes the next edit snapshot the text as opened. */
  resetInterval(): void {
    this.intervalStartMs = null;
  }

  recordDraft(reason: SnapshotReason): Promise<boolean> {
    const { reference, revision } = this.draft;
    return storeSnapshot(this.snapshots, reference.documentKey, reason, serializeFileText(revision.fileText));
  }

  recordFile(reason: SnapshotReason, { text, hasByteOrderMark }: DocumentContents): Promise<boolean> {
    const storedText = { text, hasByteOrderMark, lineEnding: detectLineEnding(text) };
    return storeSnapshot(this.snapshots, this.draft.reference.documentKey, reason, storedText);
  }

  private getReasonForEdit(changes: ChangeSetJson, isReplaceAll: boolean): SnapshotReason | null {
    if (this.intervalStartMs === null) return 'opened';
    if (isReplaceAll) return 'replaceAll';
    const { deletedLength, textLength } = measureChanges(changes);
    if (isLargeDeletion(deletedLength, textLength)) return 'largeDeletion';
    return Date.now() - this.intervalStartMs >= SNAPSHOT_INTERVAL_MS ? 'periodic' : null;
  }
}
