import fc from 'fast-check';
import { copyRequested, otherSideRequested, stepRequested } from '../../src/services/history/historySlice';
import { DEFAULT_VALUES, PARAMETER_LIST } from '../../src/services/patch/parameters';
import {
  gestureBegan,
  gestureEnded,
  parameterEdited,
  soundLoaded,
} from '../../src/services/patch/patchSlice';
import { valueAt } from '../../src/services/patch/taper';
import { FACTORY_PRESETS } from '../../src/services/presets/factoryPresets';
import { soundOf } from '../../src/services/presets/preset';
import { startStore } from '../support/startStore';

const UNDO = stepRequested('undo');
const REDO = stepRequested('redo');
const editWidth = (value) => parameterEdited({ id: 'widthPct', value });

const arbitraryEdit = fc.oneof(
  fc
    .tuple(fc.constantFrom(...PARAMETER_LIST.filter(({ id }) => id !== 'bypass')), fc.nat(100))
    .map(([row, percent]) => parameterEdited({ id: row.id, value: valueAt(row, percent / 100) })),
  fc.constantFrom(...FACTORY_PRESETS).map((preset) => soundLoaded(soundOf(preset))),
);

async function startHistory() {
  const { dispatch, getState, engine } = await startStore();
  function applyActions(...actions) {
    for (const action of actions) dispatch(action);
    return getState().patch;
  }
  return { applyActions, engine };
}

test('undoing any series of edits restores the first patch, and redoing it the last', async () => {
  const property = fc.asyncProperty(fc.array(arbitraryEdit, { maxLength: 20 }), async (edits) => {
    const { applyActions } = await startHistory();
    const [first, last] = [applyActions(), applyActions(...edits)];
    expect(applyActions(...edits.map(() => UNDO))).toEqual(first);
    expect(applyActions(...edits.map(() => REDO))).toEqual(last);
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});

test('a drag that ends where it began is no undo step', async () => {
  const { applyActions } = await startHistory();
  applyActions(
    editWidth(50),
    gestureBegan('widthPct'),
    editWidth(70),
    editWidth(50),
    gestureEnded('widthPct'),
  );
  expect(applyActions(UNDO).values).toEqual(DEFAULT_VALUES);
});

test('a new edit discards the redo steps', async () => {
  const { applyActions } = await startHistory();
  expect(applyActions(editWidth(50), UNDO, editWidth(70), REDO).values.widthPct).toBe(70);
});

test('undo keeps a value that the host or MIDI has set since', async () => {
  const { applyActions, engine } = await startHistory();
  applyActions(editWidth(50));
  engine.emit({ type: 'paramsChanged', values: { widthPct: 180 } });
  expect(applyActions(UNDO).values.widthPct).toBe(180);
});

test('the side that a copy overwrote can undo it', async () => {
  const { applyActions } = await startHistory();
  applyActions(editWidth(50), otherSideRequested(), editWidth(70), copyRequested());
  expect(applyActions(otherSideRequested(), UNDO).values.widthPct).toBe(50);
});
