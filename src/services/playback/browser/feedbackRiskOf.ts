import type { DeviceReport } from '../../engine/protocol';

// A browser tells nothing about a device but its name, in the system's language.
const HEADPHONES =
  /headphone|headset|earphone|earbud|airpods|kopfhörer|auriculares|audífonos|casque|écouteurs/i;
const LOUDSPEAKER = /speaker|lautsprecher|altavo[zc]|bocina|haut-parleur|enceinte/i;
const BUILT_IN = /built-in|intern|int[eé]gr|eingebaut|array|macbook|imac|iphone|ipad|speakerphone/i;

/** Only an output that is named as headphones, and as nothing else, counts as safe. */
export function feedbackRiskOf(inputName: string, outputName: string): DeviceReport['feedbackRisk'] {
  const isLoudspeaker = LOUDSPEAKER.test(outputName);
  if (HEADPHONES.test(outputName)) return isLoudspeaker ? 'unknown' : 'none';
  return BUILT_IN.test(inputName) && (isLoudspeaker || BUILT_IN.test(outputName)) ? 'likely' : 'unknown';
}
