import fc from 'fast-check';
import { createDevice, disposeDevices, installDeviceHooks } from './fixtures';
import { getRunCount } from './getRunCount';
import { Simulation } from './Simulation';

installDeviceHooks();

const RUN_COUNT = getRunCount(200);
const TIMEOUT_PER_RUN_MS = 2000;

const errorCode = fc.constantFrom(
  'notFound',
  'permissionDenied',
  'offline',
  'diskFull',
  'tooLarge',
  'ioError',
);
const delayMs = fc.constantFrom(0, 300, 1500);

const readFault = fc.oneof(
  fc.constant(null),
  fc.record({ delayMs }),
  fc.record({ delayMs, code: errorCode }),
);

const writeFault = fc.oneof(
  fc.constant(null),
  fc.record({ delayMs }),
  fc.record({ delayMs, code: fc.oneof(errorCode, fc.constant('conflict')) }),
  fc.record({ delayMs, code: fc.constantFrom('diskFull', 'ioError'), truncateToByteCount: fc.nat(60) }),
);

function defineStep(action, weight, value = fc.constant(null)) {
  return { weight, arbitrary: fc.record({ action: fc.constant(action), value }) };
}

const step = fc.oneof(
  defineStep('typeLine', 12, fc.boolean()),
  defineStep('replaceAllText', 2),
  defineStep('loseEditMessage', 1),
  defineStep('toggleMessageDelivery', 3),
  defineStep('advanceTime', 8, fc.constantFrom(300, 1000, 5000)),
  defineStep('enterBackground', 5),
  defineStep('enterForeground', 4),
  defineStep('setReadFault', 2, readFault),
  defineStep('setWriteFault', 5, writeFault),
  defineStep('writeExternally', 3, fc.constantFrom('append', 'append', 'replace', 'delete')),
  defineStep('resolveConflict', 6, fc.constantFrom('keepMine', 'loadTheirs', 'saveCopy')),
  defineStep('saveAs', 1),
  defineStep('restoreOldestSnapshot', 1),
  defineStep('openDocument', 2, fc.nat(2)),
  defineStep('closeDocument', 2),
  defineStep('killWebView', 1),
  defineStep('killProcess', 1),
  defineStep('scheduleProcessKill', 2, fc.nat(8)),
  defineStep('scheduleKillDuringWrite', 1, fc.nat(60)),
);

test(
  'no sequence of edits, faults and crashes loses a journalled edit or overwrites an external change unasked',
  async () => {
    const steps = fc.array(step, { maxLength: 50, size: 'max' });
    const property = fc.asyncProperty(steps, fc.boolean(), async (stepList, hasEqualBookmarks) => {
      const simulation = new Simulation(await createDevice({ hasEqualBookmarks }));
      await simulation.start();

      for (const nextStep of stepList) await simulation.runStep(nextStep);

      expect(await simulation.findLostTokens()).toEqual([]);
    });

    await fc.assert(property.afterEach(disposeDevices), { seed: 1, numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
