import { nextEvent, pause } from '../../support/engineChecks';
import { host } from './host';

export const PROBE_RATE_HZ = 48000;
export const PROBE_TONE_HZ = 400;

/** Routes the player to the host's JACK probe, with the effect bypassed. */
export function connectProbe(engine, choice = {}) {
  engine.setParam('bypass', 1);
  engine.setDevices({
    inputId: 'JACK/probe',
    outputId: 'JACK/probe',
    inputChannels: 'both',
    bufferFrames: null,
    ...choice,
  });
}

export function startPlayback(engine) {
  engine.start();
  return nextEvent(engine, 'running', ({ on }) => on);
}

export async function startMonitoredInput(engine, choice = {}) {
  connectProbe(engine, choice);
  engine.setSource('input', null);
  engine.setMonitor(true);
  await startPlayback(engine);
}

/** Records the next `seconds` on the audio clock, so machine load does not change the result. */
export async function recordOutput(seconds) {
  host.takeRecording();
  let channels = [[], []];
  while (channels[0].length < seconds * PROBE_RATE_HZ) {
    await pause(20);
    channels = host.takeRecording().map((samples, channel) => channels[channel].concat(samples));
  }
  const [left, right] = channels.map((samples) => Float32Array.from(samples));
  return { left, right };
}

/** Waits for sound and for the end of its fade-in, then records. The host's process timeout bounds the wait. */
export async function recordSound(seconds) {
  while ((await recordOutput(0.02)).left.every((sample) => sample === 0));
  await recordOutput(0.05);
  return recordOutput(seconds);
}
