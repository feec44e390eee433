import type { SnapshotReason, SnapshotSummary } from '../../storage/SnapshotRepository';
import { formatCount, formatMegabytes } from '../shared/formatting';

export const SNAPSHOT_REASON_LABELS: Record<SnapshotReason, string> = {
  opened: 'When opened',
  periodic: 'While writing',
  largeDeletion: 'Before a large deletion',
  replaceAll: 'Before Replace All',
  reload: 'Before another app’s change',
  conflictMine: 'Your unsaved writing',
  conflictTheirs: 'Changed by another app',
  restore: 'Before restoring a version',
  interruptedWrite: 'Left by an interrupted save',
};

export function formatSnapshotSize({ wordCount, byteCount }: SnapshotSummary): string {
  return wordCount === null ? formatMegabytes(byteCount) : formatCount(wordCount, 'word');
}
