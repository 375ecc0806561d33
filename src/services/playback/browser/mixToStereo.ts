import sumBy from 'lodash-es/sumBy';
import times from 'lodash-es/times';
import type { InputChannels } from '../../engine/protocol';

/** How much of one channel goes to each side. */
type Placement = readonly [left: number, right: number];

const LEFT: Placement = [1, 0];
const RIGHT: Placement = [0, 1];
const BOTH_SIDES: Placement = [1, 1];
const NOWHERE: Placement = [0, 0];
const CENTRE: Placement = [Math.SQRT1_2, Math.SQRT1_2];
const SURROUNDS: Placement[] = [
  [Math.SQRT1_2, 0],
  [0, Math.SQRT1_2],
];

const INPUT_MIXES: Record<InputChannels, Placement[]> = {
  both: [BOTH_SIDES, BOTH_SIDES],
  first: [BOTH_SIDES],
  second: [NOWHERE, BOTH_SIDES],
  stereo: [LEFT, RIGHT],
};

// By channel count, in WAV's order. As in every standard fold-down, the effects channel is left out.
const SURROUND_MIXES: Partial<Record<number, Placement[]>> = {
  3: [LEFT, RIGHT, CENTRE],
  4: [LEFT, RIGHT, ...SURROUNDS],
  5: [LEFT, RIGHT, CENTRE, ...SURROUNDS],
  6: [LEFT, RIGHT, CENTRE, NOWHERE, ...SURROUNDS],
  7: [LEFT, RIGHT, CENTRE, NOWHERE, CENTRE, ...SURROUNDS],
  8: [LEFT, RIGHT, CENTRE, NOWHERE, ...SURROUNDS, ...SURROUNDS],
};

/** A device with one channel is heard on both sides, whatever the choice. */
export const inputMix = (choice: InputChannels, channelCount?: number) =>
  INPUT_MIXES[channelCount === 1 ? 'first' : choice];

/** Scaled so that all channels at full level cannot clip. */
export function surroundMix(channelCount: number): Placement[] {
  const mix = SURROUND_MIXES[channelCount] ?? times(channelCount, (channel) => (channel % 2 ? RIGHT : LEFT));
  const total = sumBy(mix, ([left]) => left);
  return mix.map(([left, right]) => [left / total, right / total]);
}

export function mixToStereo(source: AudioNode, mix: readonly Placement[]): AudioNode {
  const { context } = source;
  const channels = source.connect(new ChannelSplitterNode(context, { numberOfOutputs: mix.length }));
  const sides = new ChannelMergerNode(context, { numberOfInputs: 2 });
  mix.forEach((placement, channel) =>
    placement.forEach((gain, side) => {
      if (gain > 0) channels.connect(new GainNode(context, { gain }), channel).connect(sides, 0, side);
    }),
  );
  return sides;
}
