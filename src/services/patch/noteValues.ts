const STRAIGHT_BEATS = {
  '4/1': 16,
  '2/1': 8,
  '1/1': 4,
  '1/2': 2,
  '1/4': 1,
  '1/8': 1 / 2,
  '1/16': 1 / 4,
  '1/32': 1 / 8,
};

/** Every length that one synced turn can take, longest first. A beat is a quarter note. */
export const NOTE_VALUES = Object.entries(STRAIGHT_BEATS)
  .flatMap(([name, beats]) => [
    { name: `${name}D`, beats: (beats * 3) / 2 },
    { name, beats },
    { name: `${name}T`, beats: (beats * 2) / 3 },
  ])
  .sort((first, second) => second.beats - first.beats);
