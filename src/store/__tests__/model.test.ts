import { isDeepStrictEqual } from 'node:util';

import { createRandom } from '../../../dev/sampleData/random';
import { TODAY } from '../../../test/createServices';
import { captureSharedText, readBackup } from '../../../test/fileHelpers';
import { listStrayKeys } from '../../../test/listStrayKeys';
import { COMMANDS } from '../../../test/model/commands';
import { createStep } from '../../../test/model/createStep';
import { cloneModel, normalizeModel, shiftDay, toModel } from '../../../test/model/plainModel';
import { TestApp } from '../../../test/TestApp';
import { shareBackup } from '../thunks/fileThunks';

const STEP_COUNT = 2500;
const BACKUP_INTERVAL = 100;
const FAULT_PROBABILITY = 0.15;
const RELAUNCH_PROBABILITY = 0.05;
// Mostly the same day, sometimes later, and rarely a clock that is set back.
const DAY_SHIFTS = [...Array(30).fill(0), 1, 1, 1, 2, 9, 25, -15];

test.each([1, 2])(
  'the app equals a plain model after each of 2,500 random steps, with seed %d',
  async (seed) => {
    const random = createRandom(seed);
    const app = await TestApp.open();
    const initialModel = toModel(app.data);
    const appliedCommands = new Set();
    let model = initialModel;
    let today = TODAY;
    let backup;

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      today = shiftDay(today, random.pickItem(DAY_SHIFTS));
      app.setToday(today);
      if (stepIndex % BACKUP_INTERVAL === 0)
        backup = { model, ...(await readBackup(await captureSharedText(app, shareBackup()))) };

      const nextModel = cloneModel(model);
      const commandName =
        model.goals.length === 0 ? 'addGoal' : random.pickItem(Object.keys(COMMANDS));
      const step = createStep(random, {
        model: nextModel,
        data: app.data,
        today,
        key: `k${stepIndex}`,
      });
      const thunk = COMMANDS[commandName]({ ...step, backup, initialModel });
      if (!thunk) continue;

      const faultKind =
        random.nextFloat() < FAULT_PROBABILITY
          ? random.pickItem(['reject', 'kill', 'killAfter'])
          : '';
      if (faultKind) app.storage.injectFault(faultKind, random.pickItem([0, 0, 1, 2, 5]));
      const hasSucceeded = await app.dispatch(thunk).then(
        () => true,
        (error) => {
          if (!error.message.startsWith('Injected')) throw error;
          return false;
        },
      );
      app.storage.fault = null;

      if (faultKind.startsWith('kill') || random.nextFloat() < RELAUNCH_PROBABILITY) {
        await app.relaunch();
        expect(listStrayKeys(app.storage)).toEqual([]);
      }

      const actual = normalizeModel(toModel(app.data));
      // A kill just after the root write commits the change without reporting it.
      if (
        hasSucceeded ||
        (faultKind === 'killAfter' && isDeepStrictEqual(actual, normalizeModel(nextModel)))
      ) {
        model = nextModel;
        appliedCommands.add(commandName);
      }
      expect({ stepIndex, commandName, ...actual }).toEqual({
        stepIndex,
        commandName,
        ...normalizeModel(model),
      });
    }

    expect([...appliedCommands].sort()).toEqual(Object.keys(COMMANDS).sort());
  },
);
