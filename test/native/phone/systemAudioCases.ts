// Playback, interruptions, routes and reloads, through the real adapter, TurboModule and player.
import { choiceValue } from '../../../src/services/patch/parameters';
import { createPhoneKeyboard } from '../../../src/services/platform/phone/createPhoneKeyboard';
import { peakOf } from '../../sound/support/levels';
import {
  check,
  checkEqual,
  checkNoReports,
  eventsDuring,
  nextEvent,
  playFile,
} from '../../support/engineChecks';
import { levelAt } from '../../support/toneMeasures';
import { host, nativeModuleProxy } from './host';
import {
  connectProbe,
  PROBE_RATE_HZ,
  PROBE_TONE_HZ,
  recordOutput,
  recordSound,
  startMonitoredInput,
  startPlayback,
} from './probe';

const measureToneLevel = (samples) => levelAt(samples, PROBE_RATE_HZ, PROBE_TONE_HZ);

async function checkSilence() {
  // Discards the blocks that were already in JACK's buffers.
  await recordOutput(0.1);
  checkEqual(peakOf((await recordOutput(0.2)).left), 0);
}

function blockThread(milliseconds) {
  const endMs = Date.now() + milliseconds;
  while (Date.now() < endMs);
}

export const SYSTEM_AUDIO_CASES = {
  async 'rotors accelerate on Fast'({ engine }) {
    await playFile(engine);
    await nextEvent(engine, 'rotors', ({ rotors }) => rotors[0].currentHz < 1);
    engine.setParam('speedMode', choiceValue('speedMode', 'fast'));
    await nextEvent(engine, 'rotors', ({ rotors }) => rotors.every(({ currentHz }) => currentHz > 3));
  },

  async 'unmonitored input moves the meter but is silent'({ engine }) {
    connectProbe(engine);
    engine.setSource('input', null);
    await startPlayback(engine);
    await nextEvent(engine, 'meters', ({ inputDb }) => inputDb > -20);
    await checkSilence();
  },

  async 'a signal on one input channel is monitored on both outputs'({ engine }) {
    await startMonitoredInput(engine);
    const { left, right } = await recordSound(0.2);
    check(measureToneLevel(left) > 0.2 && measureToneLevel(right) > 0.2, 'both channels carry the tone');
  },

  async 'selecting channel 2 ignores a signal on channel 1'({ engine }) {
    await startMonitoredInput(engine, { inputChannels: 'second' });
    await checkSilence();
  },

  async 'an interruption holds until start()'({ engine }) {
    connectProbe(engine);
    await playFile(engine);
    host.notifyInterrupted();
    await nextEvent(engine, 'interrupted');
    engine.setSource('file', 'demo:piano');
    await nextEvent(engine, 'fileLoaded');
    await checkSilence();
    await checkNoReports(engine);

    await startPlayback(engine);
    check(peakOf((await recordSound(0.2)).left) > 0.01, 'playback resumes');
  },

  async 'a system that refuses playback interrupts it before any sound'({ engine }) {
    host.setPlaybackRefused(true);
    await Promise.all([startMonitoredInput(engine), nextEvent(engine, 'interrupted')]);
    checkEqual(peakOf(host.takeRecording()[0]), 0);
  },

  async 'background audio and the wake lock are held only during playback'({ engine }) {
    await playFile(engine);
    checkEqual(host.isPlatformPlaying(), true);
    engine.stop();
    await nextEvent(engine, 'running', ({ on }) => !on);
    checkEqual(host.isPlatformPlaying(), false);
  },

  async 'the feedback risk follows the route'({ engine }) {
    for (const [isConnected, expected] of [
      [true, 'none'],
      [false, 'likely'],
    ]) {
      host.setHeadphonesConnected(isConnected);
      checkEqual((await nextEvent(engine, 'devices')).report.feedbackRisk, expected);
    }
  },

  async 'unplugging headphones turns the monitor off for the next start'({ engine }) {
    host.setHeadphonesConnected(true);
    await startMonitoredInput(engine);
    await recordSound(0.05);
    host.setHeadphonesConnected(false);
    await nextEvent(engine, 'routeChanged');
    await startPlayback(engine);
    await checkSilence();
  },

  async 'a route change during a device restart leaves the player silent and usable'({ engine }) {
    await startMonitoredInput(engine);
    host.changeRouteDuringNextOpen();
    connectProbe(engine, { bufferFrames: 256 });
    await nextEvent(engine, 'routeChanged');
    await checkSilence();

    await startMonitoredInput(engine);
    check(measureToneLevel((await recordSound(0.2)).left) > 0.2, 'monitoring resumes');
  },

  async 'events do not accumulate while JavaScript is paused'({ engine }) {
    await playFile(engine);
    await nextEvent(engine, 'rotors');
    const queuedEvents = await eventsDuring(engine, 'meters', async () => {
      blockThread(1000);
      await new Promise((resolve) => setTimeout(resolve));
    });
    check(queuedEvents.length <= 1, `at most 1 of 30 meter events was queued, not ${queuedEvents.length}`);
  },

  async 'the module works after JavaScript reloads during playback'({ engine }) {
    checkEqual(host.isPlatformPlaying(), false);
    await playFile(engine);
    await nextEvent(engine, 'meters', ({ outputDb }) => outputDb > -40);
    // The promise never settles, because the reload destroys this runtime.
    if (host.loadIndex < 3) await new Promise(() => host.reload());
  },

  async 'key presses reach a listener'() {
    const keyboard = createPhoneKeyboard(nativeModuleProxy.NativeGyrefold);
    const press = new Promise((resolve) => keyboard.onKeyPress(resolve));
    host.pressKey('PageDown');
    checkEqual(await press, { key: 'PageDown', withCommand: false, withShift: true });
  },

  async 'a key is consumed only while a listener reserves it'() {
    const removeListener = createPhoneKeyboard(nativeModuleProxy.NativeGyrefold).onKeyPress(
      () => true,
      [' '],
    );
    checkEqual([host.pressKey(' '), host.pressKey('a')], [true, false]);
    removeListener();
    checkEqual(host.pressKey(' '), false);
  },
};
