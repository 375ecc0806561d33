import { DEFAULT_MIDI_SETTINGS } from '../../src/services/midi/midiSettings';
import { expectWithinPct } from './support/expectNear';
import { differenceDb } from './support/levels';
import { RIG } from './support/rig';
import { traceRotor } from './support/traceRotor';

const input = RIG.noise(0.7);

/** The messages, a tenth of a second apart, sound exactly as the moves do. `-` is no move. */
function expectSameSound(messages, moves, options = {}) {
  const timed = (words) =>
    words.flatMap((word, index) => (word === '-' ? [] : `${(index + 1) / 10}@${word}`)).join(' ');
  const beforeBlock = (engine) => engine.configureMidi({ ...DEFAULT_MIDI_SETTINGS, ...options });
  const played = RIG.render(input, timed(messages.split(' ').map((hex) => `midi=${hex}`)), { beforeBlock });
  const turned = RIG.render(input, timed(moves.replace(/slow|fast|off/g, 'speedMode=$&').split(' ')));
  expect(differenceDb(played.left, turned.left)).toBe(-Infinity);
}

test('out of the box, a press of the sustain pedal speeds the tremolo up', () => {
  const { speedHzAt } = traceRotor(RIG, 3, 'band3.accelS=0.05 0.5@midi=B0407F', 1.2);
  expectWithinPct(speedHzAt(0.45), 0.8, 1);
  expectWithinPct(speedHzAt(1.1), 6.5, 1);
});

test('each press toggles', () => expectSameSound('B0407F B04000 B0407F B04000 BF407F', 'fast - slow - fast'));

test('a continuous pedal toggles once a press', () =>
  expectSameSound('B04030 B04045 B0403E B0407F B04005 B04050', '- fast - - - slow'));

test('the mod wheel picks by thirds', () =>
  expectSameSound('B0017F B00155 B0012A B0012B B00156', 'fast off slow off fast'));

test('a momentary pedal holds Fast', () =>
  expectSameSound('B0407F B04000', 'fast slow', { pedalMode: 'momentary' }));

test('a reversed pedal acts on release', () =>
  expectSameSound('B0407F B04000', '- fast', { pedalReversed: true }));

test('the brake returns to the earlier speed', () => {
  expectSameSound('B0017F B0407F B04000', 'fast off fast', { pedalMode: 'brake' });
  expectSameSound('B0427F B04200', 'off slow', { mappings: [{ controller: 0x42, target: 'brake' }] });
});

test('other channels, notes and clocks change nothing', () =>
  expectSameSound('B0407F 92407F F8 B2407F', '- - - fast', { channel: 3 }));

test('a mapped controller turns its knob, and a removed one does nothing', () =>
  expectSameSound('B00700 B0407F B0077F', 'band2.levelDb=-inf - band2.levelDb=6', {
    mappings: [{ controller: 7, target: 'band2.levelDb' }],
  }));

test('learning, program changes and moves are reported to the shell', () => {
  const engine = RIG.createEngine();
  engine.setMidiLearning(true);
  expect(engine.handleMidi([0xb0, 64, 127])).toEqual({ type: 'learned', controller: 64 });
  expect(engine.handleMidi([0xb0, 1, 127])).toEqual({ type: 'parameter', id: 'speedMode', value: 1 });
  expect(engine.handleMidi([0xc3, 17])).toEqual({ type: 'program', program: 17 });
  for (const message of [[], [0xb0, 1], [0xf0, 1, 2, 3, 0xf7]])
    expect(engine.handleMidi(message)).toBeUndefined();
});
