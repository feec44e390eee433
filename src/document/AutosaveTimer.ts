const AUTOSAVE_IDLE_MS = 1000;
const AUTOSAVE_MAX_DELAY_MS = 5000;

type Timer = ReturnType<typeof setTimeout>;

/** Calls onDue AUTOSAVE_IDLE_MS after the last edit, or AUTOSAVE_MAX_DELAY_MS after the first. */
export class AutosaveTimer {
  private idleTimer: Timer | null = null;
  private deadlineTimer: Timer | null = null;

  constructor(private readonly onDue: () => void) {}

  scheduleSave(): void {
    if (this.idleTimer !== null) clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(this.handleTimeout, AUTOSAVE_IDLE_MS);
    this.deadlineTimer ??= setTimeout(this.handleTimeout, AUTOSAVE_MAX_DELAY_MS);
  }

  cancelSave(): void {
    if (this.idleTimer !== null) clearTimeout(this.idleTimer);
    if (this.deadlineTimer !== null) clearTimeout(this.deadlineTimer);
    this.idleTimer = null;
    this.deadlineTimer = null;
  }

  private readonly handleTimeout = (): void => {
    this.cancelSave();
    this.onDue();
  };
}
