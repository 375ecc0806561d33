import { isParameterId, PARAMETERS, type ParameterId } from '../patch/parameters';
import {
  gestureBegan,
  gestureEnded,
  parameterEdited,
  parametersFollowed,
  soundLoaded,
  soundRecalled,
  type Sound,
} from '../patch/patchSlice';
import { positionOf } from '../patch/taper';
import type { ServiceContext } from '../store/ServiceContext';
import { copyRequested, historySlice, otherSideRequested, stepRequested } from './historySlice';
import { applyStep, stepBetween, type Step } from './steps';

/** A host may hand our own value back in single precision, which is no automation. */
const ECHO_TRAVEL = 1e-5;

const { stepRecorded, stepTaken, lastStepDropped, parametersForgotten, sidesSwapped, sideCopied } =
  historySlice.actions;

/** Undo, redo and A/B: one step a gesture, and none for what the host or MIDI moved. */
export function startHistory({ dispatch, getState, onAction }: ServiceContext): void {
  /** Each open gesture, with its step once it has changed something. */
  const gestures = new Map<ParameterId, Step | null>();
  const stacks = () => getState().history.stacks;

  function currentSound(): Sound {
    const { values, preset } = getState().patch;
    return { values, preset };
  }

  function recordWayBackTo(before: Sound): Step | null {
    const step = stepBetween(currentSound(), before);
    if (step) dispatch(stepRecorded(step));
    return step;
  }

  onAction(gestureBegan, (id) => gestures.set(id, null));
  onAction(parameterEdited, ({ id }, before) => {
    const earlier = gestures.get(id);
    if (earlier && stacks().undo.includes(earlier)) return;
    const step = recordWayBackTo(before.patch);
    if (gestures.has(id)) gestures.set(id, step);
  });
  onAction(gestureEnded, (id) => {
    const step = gestures.get(id);
    gestures.delete(id);
    const endedWhereItBegan = step?.values[id] === currentSound().values[id];
    if (endedWhereItBegan && stacks().undo.at(-1) === step) dispatch(lastStepDropped());
  });
  onAction(soundLoaded, (_sound, before) => recordWayBackTo(before.patch));

  onAction(parametersFollowed, (followed, before) => {
    const steps = [...stacks().undo, ...stacks().redo];
    const positionIn = ({ values }: Sound, id: ParameterId) => positionOf(PARAMETERS[id], values[id]);
    const overruled = Object.keys(followed)
      .filter(isParameterId)
      .filter((id) => Math.abs(positionIn(currentSound(), id) - positionIn(before.patch, id)) > ECHO_TRAVEL)
      .filter((id) => steps.some((step) => id in step.values));
    if (overruled.length > 0) dispatch(parametersForgotten(overruled));
  });

  onAction(stepRequested, (direction) => {
    const step = stacks()[direction].at(-1);
    if (!step) return;
    const sound = currentSound();
    dispatch(stepTaken({ direction, sound }));
    dispatch(soundRecalled(applyStep(sound, step)));
  });
  onAction(otherSideRequested, () => {
    const { parked } = getState().history;
    dispatch(sidesSwapped(currentSound()));
    if (parked) dispatch(soundRecalled(parked.sound));
  });
  onAction(copyRequested, () => dispatch(sideCopied(currentSound())));
}
