import fc from 'fast-check';
import { engineFailed } from '../../src/services/engine/connectionSlice';
import * as playback from '../../src/services/playback/playbackSlice';
import { DEFAULT_SOURCE_CHOICE } from '../../src/services/playback/sourceChoice';
import { STAND_IN_DEVICES } from '../support/createStandInEngine';

const { reducer, getInitialState } = playback.playbackSlice;
const after = (...actions) => actions.flat().reduce(reducer, getInitialState());

const route = (feedbackRisk, changes = {}) =>
  playback.devicesReported({ report: { ...STAND_IN_DEVICES, feedbackRisk, ...changes } });
const pick = (name) => playback.filePicked({ uri: `copy:${name}`, name });
const load = (name) => playback.fileLoaded({ uri: `copy:${name}`, durationS: 5 });
const refuse = (name, reason = 'unplayable') => playback.fileRefused({ uri: `copy:${name}`, reason });

const PLAY = playback.playPressed();
const GRANT = playback.microphoneAnswered('granted');
const LIVE = [playback.inputChosen(), GRANT];
const MONITORED = [route('unknown'), ...LIVE, playback.monitorSwitched(true)];

const isSounding = ({ transport, choice }) =>
  transport === 'playing' && (choice.sourceType === 'file' || choice.monitor);

describe('live input', () => {
  test.each([
    ['likely', false],
    ['unknown', false],
    ['none', true],
  ])('with feedback %s, it starts with the monitor %s', (risk, monitor) => {
    const expected = { transport: 'playing', choice: { monitor } };
    expect(after(route(risk), LIVE)).toMatchObject(expected);
    expect(after(route('none', { input: null }), LIVE, route(risk))).toMatchObject(expected);
  });

  test('a stored monitor comes back only on a safe route', () => {
    const restore = playback.sourceChoiceRestored({
      ...DEFAULT_SOURCE_CHOICE,
      sourceType: 'input',
      monitor: true,
    });
    expect(isSounding(after(route('none'), restore))).toBe(false);
    expect(isSounding(after(route('none'), restore, PLAY, GRANT))).toBe(true);
    expect(isSounding(after(route('unknown'), restore, PLAY, GRANT))).toBe(false);
  });

  test('another device turns the monitor off, and another channel does not', () => {
    expect(isSounding(after(MONITORED, playback.devicesChosen({ outputId: 'stage' })))).toBe(false);
    expect(isSounding(after(MONITORED, route('unknown', { input: { id: 'usb', name: 'USB' } })))).toBe(false);
    expect(isSounding(after(MONITORED, playback.devicesChosen({ inputChannels: 'second' })))).toBe(true);
  });

  test('a denied microphone says so, and a file still plays', () => {
    const denied = [playback.inputChosen(), playback.microphoneAnswered('denied')];
    expect(after(denied)).toMatchObject({ transport: 'stopped', problem: 'denied' });
    expect(after(denied, pick('a'), PLAY)).toMatchObject({ transport: 'playing', problem: null });
  });

  test('a late answer starts nothing once the user has moved on', () => {
    expect(after(playback.inputChosen(), pick('a'), GRANT).transport).toBe('stopped');
  });
});

describe('the system', () => {
  test('a route change pauses a file and live input, which resumes unmonitored', () => {
    const paused = { transport: 'stopped', problem: 'routeChanged' };
    expect(after(PLAY, playback.routeChanged())).toMatchObject(paused);
    expect(after(MONITORED, playback.routeChanged())).toMatchObject(paused);
    expect(after(route('none'), LIVE, playback.routeChanged(), PLAY, GRANT)).toMatchObject({
      transport: 'playing',
      choice: { monitor: false },
    });
  });

  test('an interruption holds until a tap, which brings everything back', () => {
    const interrupted = [...MONITORED, playback.interrupted(), route('unknown')];
    expect(after(interrupted)).toMatchObject({ transport: 'stopped', problem: 'interrupted' });
    expect(isSounding(after(interrupted, PLAY, GRANT))).toBe(true);
  });
});

describe('a bad file', () => {
  test.each(['unplayable', 'tooLarge', 'tooLong'])(
    'that is %s falls back to unmonitored input, even on headphones',
    (reason) => {
      const refused = [route('none'), PLAY, pick('bad'), refuse('bad', reason)];
      expect(after(refused)).toMatchObject({
        problem: reason,
        choice: { sourceType: 'input', pickedUri: null },
      });
      expect(isSounding(after(refused, PLAY, GRANT, route('none')))).toBe(false);
    },
  );

  test('leaves the earlier file on offer', () => {
    const { choice } = after(pick('good'), load('good'), pick('bad'), refuse('bad'));
    expect(choice).toMatchObject({ pickedUri: 'copy:good', fileName: 'good' });
  });

  test('does not disturb the source that followed it', () => {
    const state = after(PLAY, pick('bad'), playback.fileChosen('demo:piano'), refuse('bad'));
    expect(state).toMatchObject({ transport: 'playing', problem: null, choice: { fileUri: 'demo:piano' } });
  });
});

describe('in any order of events', () => {
  const STARTING_TAPS = [PLAY, playback.inputChosen(), playback.monitorSwitched(true)];
  const anyAction = fc.oneof(
    fc.constantFrom(...STARTING_TAPS, GRANT),
    fc.constantFrom(
      playback.pausePressed(),
      playback.monitorSwitched(false),
      playback.fileChosen('demo:guitar'),
      playback.devicesChosen({ inputId: 'usb' }),
      playback.devicesChosen({ inputId: null }),
      playback.problemDismissed(),
      playback.microphoneAnswered('denied'),
      playback.inputFailed({ reason: 'unavailable' }),
      playback.routeChanged(),
      playback.interrupted(),
      engineFailed(),
      playback.sourceChoiceRestored({ ...DEFAULT_SOURCE_CHOICE, sourceType: 'input', monitor: true }),
      ...['a', 'b'].flatMap((name) => [pick(name), load(name), refuse(name)]),
      ...['likely', 'unknown', 'none'].flatMap((risk) => [route(risk), route(risk, { input: null })]),
    ),
  );

  /** `createCheck` is called for each run, so that a check can remember earlier steps. */
  function always(createCheck) {
    const property = fc.property(fc.array(anyAction, { maxLength: 40, size: 'max' }), (actions) => {
      const check = createCheck();
      let before = getInitialState();
      return actions.every((action) => {
        const step = { before, action, now: reducer(before, action) };
        before = step.now;
        return check(step);
      });
    });
    expect(fc.check(property, { seed: 7, numRuns: 500 }).counterexample).toBeNull();
  }

  test('only a tap starts the sound', () => {
    always(
      () =>
        ({ before, action, now }) =>
          before.transport !== 'stopped' || now.transport === 'stopped' || STARTING_TAPS.includes(action),
    );
  });

  test('live input is heard only on a safe route, or by the monitor switch on this route', () => {
    always(() => {
      let isConfirmed = false;
      return ({ action, now }) => {
        if (playback.monitorSwitched.match(action)) isConfirmed = action.payload;
        if (playback.routeChanged.match(action) || !now.choice.monitor) isConfirmed = false;
        const isHeard = now.choice.sourceType === 'input' && isSounding(now);
        return !isHeard || isConfirmed || now.report.feedbackRisk === 'none';
      };
    });
  });

  test('the chosen file is always one that the screen lists', () => {
    always(
      () =>
        ({ now: { choice } }) =>
          choice.fileUri.startsWith('demo:') || choice.fileUri === choice.pickedUri,
    );
  });
});
