import { isUtf8 } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type {
  DocumentAccess,
  DocumentContents,
  DocumentErrorCode,
  DocumentReference,
  WriteRequest,
} from '../../src/platform/DocumentAccess';

export interface Fault {
  /** The operation rejects with this code. */
  code?: DocumentErrorCode;
  /** The operation waits this long before it accesses the file. */
  delayMs?: number;
  /** A write stores only this many bytes and then rejects with code, or with ioError. */
  truncateToByteCount?: number;
}

const BYTE_ORDER_MARK = '\uFEFF';
const OWNER_WRITE_BIT = 0o200;

function createError(code: DocumentErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function computeHash(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/**
 * DocumentAccess on the regular files of one directory. File system calls are synchronous, so the order of
 * events in a test depends only on promises and timers.
 */
export class FakeDocumentAccess implements DocumentAccess {
  private readonly directory: string;
  private readonly hasEqualBookmarks: boolean;
  private readonly faults: Record<'read' | 'write', Fault | null> = { read: null, write: null };
  private readonly releasedBookmarks = new Set<string>();
  private readonly renamedFileNames = new Map<string, string>();
  private readonly delayedReads = new Set<{ bookmark: string; cancel: () => void }>();
  private readonly incomingListeners = new Set<(reference: DocumentReference) => void>();
  private readonly undeliveredReferences: DocumentReference[] = [];
  private pickerResult: string | null = null;

  /** With hasEqualBookmarks, all bookmarks of one file are equal, as on Android. */
  constructor(directory: string, options: { hasEqualBookmarks?: boolean } = {}) {
    this.directory = path.resolve(directory);
    this.hasEqualBookmarks = options.hasEqualBookmarks ?? false;
  }

  async listFileNames(): Promise<string[]> {
    const entries = fs.readdirSync(this.directory, { withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => entry.name)
      .sort();
  }

  /** Grants access to fileName, which need not exist. */
  getReference(fileName: string): DocumentReference {
    const bookmark = `${this.hasEqualBookmarks ? 'grant' : randomUUID()}/${fileName}`;
    this.releasedBookmarks.delete(bookmark);
    return this.createReference(bookmark, fileName);
  }

  /** Creates an empty file. If notes.txt exists, the new file is named "notes (1).txt". */
  async createFile(fileName: string): Promise<DocumentReference> {
    const { name, ext } = path.parse(fileName);
    let unusedName = fileName;
    for (let suffix = 1; fs.existsSync(this.resolvePath(unusedName)); suffix++) {
      unusedName = `${name} (${suffix})${ext}`;
    }
    fs.writeFileSync(this.resolvePath(unusedName), '', { flag: 'wx' });
    return this.getReference(unusedName);
  }

  /** Renames a file. Its bookmarks follow it, as on iOS, or with hasEqualBookmarks go stale, as on Android. */
  renameFile(fileName: string, newFileName: string): void {
    fs.renameSync(this.resolvePath(fileName), this.resolvePath(newFileName));
    if (!this.hasEqualBookmarks) this.renamedFileNames.set(fileName, newFileName);
  }

  /** Sets the user's choice in the next pickDocument or createDocument. null cancels. */
  setPickerResult(fileName: string | null): void {
    this.pickerResult = fileName;
  }

  /** Simulates "Open with". Without a subscriber, the reference is kept for the first one. */
  emitIncomingDocument(fileName: string): void {
    const reference = this.getReference(fileName);
    if (this.incomingListeners.size === 0) this.undeliveredReferences.push(reference);
    this.incomingListeners.forEach((listener) => listener(reference));
  }

  /** The fault applies to every operation that starts before it is cleared with null. */
  setFault(operation: 'read' | 'write', fault: Fault | null): void {
    this.faults[operation] = fault;
  }

  async pickDocument(): Promise<DocumentReference | null> {
    const fileName = this.takePickerResult();
    return fileName === null ? null : this.getReference(fileName);
  }

  async createDocument(): Promise<DocumentReference | null> {
    const fileName = this.takePickerResult();
    return fileName === null ? null : this.createFile(fileName);
  }

  async readDocument(bookmark: string, maxByteCount: number): Promise<DocumentContents> {
    const fault = this.faults.read;
    if (fault?.delayMs) await this.delayRead(bookmark, fault.delayMs);
    if (fault?.code) throw createError(fault.code, `Injected read fault ${fault.code}`);

    const { fileName, filePath, byteCount, isWritable } = this.resolveBookmark(bookmark);
    if (byteCount > maxByteCount) {
      throw createError('tooLarge', `byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`);
    }
    const bytes = fs.readFileSync(filePath);
    const decodedText = bytes.toString('utf8').replaceAll('\0', '\uFFFD');
    const hasByteOrderMark = decodedText.startsWith(BYTE_ORDER_MARK);
    return {
      reference: this.createReference(bookmark, fileName),
      text: hasByteOrderMark ? decodedText.slice(1) : decodedText,
      isUtf8: isUtf8(bytes) && !bytes.includes(0),
      hasByteOrderMark,
      isWritable,
      contentHash: computeHash(bytes),
    };
  }

  cancelRead(bookmark: string): void {
    for (const read of this.delayedReads) {
      if (read.bookmark === bookmark) read.cancel();
    }
  }

  async writeDocument(request: WriteRequest): Promise<string> {
    const fault = this.faults.write;
    if (fault?.delayMs) await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
    if (fault?.code && fault.truncateToByteCount === undefined) {
      throw createError(fault.code, `Injected write fault ${fault.code}`);
    }

    const { fileName, filePath, isWritable } = this.resolveBookmark(request.bookmark);
    if (!isWritable) throw createError('permissionDenied', `File ${fileName} is not writable`);
    const bytes = Buffer.from((request.hasByteOrderMark ? BYTE_ORDER_MARK : '') + request.text);
    if (bytes.length > request.maxByteCount) {
      throw createError('tooLarge', `byteCount ${bytes.length} exceeds maxByteCount ${request.maxByteCount}`);
    }
    if (request.expectedHash !== null && request.expectedHash !== computeHash(fs.readFileSync(filePath))) {
      throw createError('conflict', `File ${fileName} does not have expectedHash ${request.expectedHash}`);
    }
    if (fault?.truncateToByteCount !== undefined) {
      fs.writeFileSync(filePath, bytes.subarray(0, fault.truncateToByteCount));
      throw createError(fault.code ?? 'ioError', `Injected fault after ${fault.truncateToByteCount} bytes`);
    }
    fs.writeFileSync(filePath, bytes);
    return computeHash(bytes);
  }

  async releaseDocument(bookmark: string): Promise<void> {
    this.releasedBookmarks.add(bookmark);
  }

  subscribeToIncomingDocuments(listener: (reference: DocumentReference) => void): () => void {
    this.incomingListeners.add(listener);
    this.undeliveredReferences.splice(0).forEach((reference) => listener(reference));
    return () => this.incomingListeners.delete(listener);
  }

  private takePickerResult(): string | null {
    const fileName = this.pickerResult;
    this.pickerResult = null;
    return fileName;
  }

  private delayRead(bookmark: string, delayMs: number): Promise<void> {
    const read = { bookmark, cancel: (): void => undefined };
    this.delayedReads.add(read);
    return new Promise<void>((resolve, reject) => {
      const timer = setTimeout(resolve, delayMs);
      read.cancel = () => {
        clearTimeout(timer);
        reject(createError('offline', `The read of bookmark ${bookmark} was cancelled`));
      };
    }).finally(() => this.delayedReads.delete(read));
  }

  private createReference(bookmark: string, fileName: string): DocumentReference {
    return {
      bookmark,
      documentKey: this.resolvePath(fileName),
      displayName: fileName,
      locationLabel: path.basename(this.directory),
    };
  }

  private resolvePath(fileName: string): string {
    const filePath = path.resolve(this.directory, fileName);
    if (fileName.includes('\0') || path.basename(filePath) !== fileName) {
      throw createError('permissionDenied', `fileName ${JSON.stringify(fileName)} is not a plain file name`);
    }
    return filePath;
  }

  private resolveBookmark(bookmark: string): {
    fileName: string;
    filePath: string;
    byteCount: number;
    isWritable: boolean;
  } {
    if (this.releasedBookmarks.has(bookmark)) {
      throw createError('permissionDenied', `bookmark ${bookmark} was released`);
    }
    const originalName = bookmark.slice(bookmark.indexOf('/') + 1);
    const fileName = this.renamedFileNames.get(originalName) ?? originalName;
    const filePath = this.resolvePath(fileName);
    // lstat, because a symbolic link could lead out of the directory.
    const stats = fs.lstatSync(filePath, { throwIfNoEntry: false });
    if (!stats) throw createError('notFound', `File ${fileName} does not exist`);
    if (!stats.isFile()) throw createError('permissionDenied', `${fileName} is not a regular file`);
    return { fileName, filePath, byteCount: stats.size, isWritable: (stats.mode & OWNER_WRITE_BIT) !== 0 };
  }
}
