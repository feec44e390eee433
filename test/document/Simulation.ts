import fs from 'node:fs';
import { replayJournal } from '../../src/document/recovery/replayJournal';
import { joinChunks } from '../../src/document/text/fileText';
import { FakeEditorPage } from '../fakes/FakeEditorPage';
import { advanceTime, FILE_NAME, flushPromises } from './fixtures';

function findTokens(text) {
  return text.match(/<\w+>/g) ?? [];
}

/**
 * Drives the app as a user, a system and another app would, beside a model of what must survive. Every edit
 * inserts a line with a unique token, so the model is a few sets of tokens.
 */
export class Simulation {
  /** Must be in a file, a journal or a snapshot. */
  requiredTokens = new Set();
  /** Typed, but not yet delivered to a running app. */
  inFlightTokens = [];
  /** Written by the other app, and neither shown to the user nor given up with "Keep mine". */
  protectedTokens = new Set();
  fileNames = new Set([FILE_NAME]);
  hasExternalChange = false;
  pendingKeepMineCount = 0;
  tokenCount = 0;
  /** { session, page, disconnect, isPaused }, or null in the Library. */
  editor = null;

  constructor(device) {
    this.device = device;
  }

  async start() {
    this.writeExternally('replace');
    this.hasExternalChange = false;
    this.protectedTokens.clear();
    await this.runStep({ action: 'openDocument', value: 0 });
  }

  async runStep({ action, value }) {
    const needsEditor = action in EDITOR_ACTIONS;
    if (needsEditor && !this.editor) this.openDocument(0);
    await flushPromises();
    this.updateModel();
    await (needsEditor ? EDITOR_ACTIONS[action](this, this.editor, value) : this[action](value));
    await flushPromises();
    if (this.device.remainingCallCount < 0) await this.killProcess();
    this.updateModel();
    this.checkInvariants();
  }

  openDocument(fileIndex) {
    const fileName = [...this.fileNames].reverse()[fileIndex % this.fileNames.size];
    if (this.editor) this.closeDocument();
    const session = this.device.workspace.openDocument(this.device.access.getReference(fileName));
    this.connectEditor(session);
  }

  connectEditor(session) {
    const page = new FakeEditorPage((event) => session.handleEditorEvent(event));
    const disconnect = session.connectEditor((command) => {
      // A page with paused messages can load this text and replace it within one step.
      if (command.type === 'loadDocument') this.markShown(command.text);
      page.receiveCommand(command);
    });
    this.editor = { session, page, disconnect, isPaused: false };
  }

  markShown(text) {
    findTokens(text).forEach((token) => this.protectedTokens.delete(token));
  }

  closeDocument() {
    this.editor?.disconnect();
    void this.device.workspace.closeDocument();
    this.editor?.page.resumeMessages();
    this.editor = null;
  }

  async killProcess() {
    this.editor = null;
    this.inFlightTokens = [];
    this.pendingKeepMineCount = 0;
    await this.device.launchApp();
  }

  scheduleProcessKill(callCount) {
    this.device.remainingCallCount = callCount;
  }

  /** The next write stores byteCount bytes, and the process dies before it learns the outcome. */
  scheduleKillDuringWrite(byteCount) {
    this.setWriteFault({ truncateToByteCount: byteCount });
    const { device } = this;
    const writeSpy = jest.spyOn(device.access, 'writeDocument').mockImplementation((request) => {
      writeSpy.mockRestore();
      const writing = device.access.writeDocument(request);
      this.setWriteFault(null);
      device.remainingCallCount = -1;
      return writing;
    });
  }

  advanceTime(durationMs) {
    return advanceTime(durationMs);
  }

  setReadFault(fault) {
    this.device.access.setFault('read', fault);
  }

  setWriteFault(fault) {
    this.device.access.setFault('write', fault);
  }

  writeExternally(kind) {
    const fileName = this.editor?.session.store.getState().reference.displayName ?? FILE_NAME;
    const oldText = this.device.hasFile(fileName) ? this.device.readFile(fileName) : '';
    this.hasExternalChange = true;
    if (kind !== 'append') {
      // The app is not responsible for text that another app destroys.
      for (const token of findTokens(oldText)) {
        this.requiredTokens.delete(token);
        this.protectedTokens.delete(token);
        this.inFlightTokens = this.inFlightTokens.filter((inFlightToken) => inFlightToken !== token);
      }
    }
    if (kind === 'delete') {
      this.device.deleteFile(fileName);
      return;
    }
    const token = `<theirs${++this.tokenCount}>`;
    this.device.writeFile(`${kind === 'append' ? oldText : '\uFEFF'}${token}é\r\n`, fileName);
    this.requiredTokens.add(token);
    this.protectedTokens.add(token);
  }

  createLine() {
    const token = `<mine${++this.tokenCount}>`;
    if (this.editor.page.isEditable) this.inFlightTokens.push(token);
    return `😀${token}\n`;
  }

  updateModel() {
    fs.readdirSync(this.device.directory).forEach((fileName) => this.fileNames.add(fileName));
    if (!this.editor?.isPaused && this.device.remainingCallCount >= 0) {
      this.inFlightTokens.splice(0).forEach((token) => this.requiredTokens.add(token));
    }
    this.markShown(this.editor?.page.text ?? '');
    if (this.pendingKeepMineCount > 0) this.protectedTokens.clear();
  }

  checkInvariants() {
    const fileTokens = findTokens(this.readAllFiles());
    const overwrittenTokens = [...this.protectedTokens].filter((token) => !fileTokens.includes(token));
    expect({ overwrittenTokens }).toEqual({ overwrittenTokens: [] });

    const state = this.editor?.session.store.getState();
    if (state?.phase !== 'open' || this.hasExternalChange) return;
    expect(state.saveState.status).not.toBe('conflict');
    if (state.saveState.status === 'clean' && !this.editor.isPaused && this.device.remainingCallCount >= 0) {
      const fileText = this.device.readFile(state.reference.displayName);
      expect(fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n')).toBe(this.editor.page.text);
    }
  }

  /** Kills the process, and returns the required tokens that are stored nowhere. */
  async findLostTokens() {
    await this.killProcess();
    const { journals } = this.device.storage;
    const texts = [this.readAllFiles()];
    for (const header of await journals.listUnsavedJournals()) {
      const draft = replayJournal(header, await journals.readEntries(header.id));
      texts.push(joinChunks(draft.revision.fileText.chunks));
    }
    const snapshotRows = await this.device.database.execute('SELECT text FROM snapshots');
    const storedTokens = findTokens([...texts, ...snapshotRows.map((row) => row.text)].join('\n'));
    return [...this.requiredTokens].filter((token) => !storedTokens.includes(token));
  }

  readAllFiles() {
    const fileNames = fs.readdirSync(this.device.directory);
    return fileNames.map((fileName) => this.device.readFile(fileName)).join('\n');
  }
}

/** The actions that need the editor screen. None waits for the app, so that later steps can interleave. */
const EDITOR_ACTIONS = {
  typeLine(simulation, { page }, isAtStart) {
    page.applyEdit({ from: isAtStart ? 0 : page.text.length, insert: simulation.createLine() });
  },
  replaceAllText(simulation, { page }) {
    page.replaceText(simulation.createLine());
  },
  loseEditMessage(simulation, { page, isPaused }) {
    if (isPaused || !page.isEditable) return;
    page.dropNextEvent();
    page.appendText(simulation.createLine());
    page.appendText(simulation.createLine());
  },
  toggleMessageDelivery(_simulation, editor) {
    editor.isPaused = !editor.isPaused;
    if (editor.isPaused) editor.page.pauseMessages();
    else editor.page.resumeMessages();
  },
  killWebView(simulation, { session, disconnect }) {
    disconnect();
    simulation.inFlightTokens = [];
    simulation.connectEditor(session);
  },
  enterBackground(_simulation, { session }) {
    void session.saveDocument();
  },
  enterForeground(_simulation, { session }) {
    void session.checkForExternalChange();
  },
  saveAs(simulation, { session }) {
    simulation.device.access.setPickerResult('copy.txt');
    void session.saveAs();
  },
  resolveConflict(simulation, { session }, choice) {
    simulation.device.access.setPickerResult('copy.txt');
    const isKeepingMine = choice === 'keepMine' && session.store.getState().saveState?.status === 'conflict';
    if (isKeepingMine) simulation.pendingKeepMineCount++;
    simulation.updateModel();
    void session.resolveConflict(choice).then(() => {
      if (isKeepingMine) simulation.pendingKeepMineCount--;
    });
  },
  restoreOldestSnapshot(_simulation, { session }) {
    // A restore rejects if there is no snapshot or an edit is in flight.
    session
      .listSnapshots()
      .then((snapshots) => session.restoreSnapshot(snapshots.at(-1)?.id ?? 0))
      .catch(() => undefined);
  },
};
