export const LOOP_RATE_HZ = 48000;

// The default tempo, so that synced presets play in time with the loops.
const TEMPO_BPM = 120;
const BEATS_PER_BAR = 4;
const BAR_COUNT = 8;
const BEAT_FRAMES = (LOOP_RATE_HZ * 60) / TEMPO_BPM;
export const LOOP_FRAMES = BAR_COUNT * BEATS_PER_BAR * BEAT_FRAMES;

const PITCH_CLASSES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];

export interface Note {
  /** As MIDI numbers it: 60 is middle C. */
  key: number;
  startFrame: number;
  heldFrames: number;
  /** From 0 to 1. */
  velocity: number;
}

export interface Part {
  /** Each step is `pitches:beats`, such as `C4+E4:1.5`. `-` rests, and a leading `>` accents. */
  bars: string[];
  velocity: number;
  /** Where the off-beat falls: 0.5 is straight. */
  swing?: number;
  /** The time from one note of a chord to the next. */
  rollS?: number;
  /** Notes sound until the bar ends or they are played again, as on a guitar. */
  letRing?: boolean;
}

export type Random = () => number;

export const frequencyOf = (key: number) => 440 * 2 ** ((key - 69) / 12);

function keyOf(pitch: string): number {
  const pitchClass = PITCH_CLASSES.indexOf(pitch.slice(0, -1));
  if (pitchClass < 0) throw new Error(`"${pitch}" is not a pitch. Write sharps as flats.`);
  return 12 * (Number(pitch.slice(-1)) + 1) + pitchClass;
}

function frameOf(beat: number, swing = 0.5): number {
  const delay = (swing - 0.5) * (1 - Math.abs(2 * (beat % 1) - 1));
  return Math.round((beat + delay) * BEAT_FRAMES);
}

function performBar(bar: string, firstBeat: number, part: Part, random: Random): Note[] {
  let beat = firstBeat;
  return bar.split(' ').flatMap((step) => {
    const [pitches = '', beats] = step.replace('>', '').split(':');
    const start = frameOf(beat, part.swing);
    beat += Number(beats);
    if (pitches === '-') return [];
    return pitches.split('+').map((pitch, position) => {
      const lateS = position * (part.rollS ?? 0) + 0.008 * random();
      const startFrame = start + Math.round(lateS * LOOP_RATE_HZ);
      const velocity = part.velocity * (step.startsWith('>') ? 1.35 : 1) * (0.92 + 0.16 * random());
      return { key: keyOf(pitch), startFrame, heldFrames: frameOf(beat, part.swing) - startFrame, velocity };
    });
  });
}

function ringUntil(endFrame: number, notes: Note[]): Note[] {
  return notes.map((note, index) => {
    const repeat = notes.slice(index + 1).find(({ key }) => key === note.key);
    return { ...note, heldFrames: (repeat?.startFrame ?? endFrame) - note.startFrame };
  });
}

/** The part as a player would play it, each note a little off in time and weight. */
export function perform(part: Part, random: Random): Note[] {
  return part.bars.flatMap((bar, index) => {
    const notes = performBar(bar, index * BEATS_PER_BAR, part, random);
    return part.letRing ? ringUntil(frameOf((index + 1) * BEATS_PER_BAR), notes) : notes;
  });
}
