// Assertions and waits that need only `setTimeout`, so they run in Jest, in a page and on a bare JSI runtime.
import type { AudioEngine } from '../../src/services/engine/AudioEngine';
import type { EngineEvent, EngineEventOf } from '../../src/services/engine/protocol';

const EVENT_TIMEOUT_MS = 30_000;

export function check(isTrue: boolean, claim: string): void {
  if (!isTrue) throw new Error(`Expected that ${claim}.`);
}

export function checkEqual(actual: unknown, expected: unknown): void {
  const [left, right] = [actual, expected].map((value) => JSON.stringify(value));
  check(left === right, `${left} equals ${right}`);
}

export const pause = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** No engine answers inside a call, so this may follow the command that causes the event. */
export function nextEvent<Type extends EngineEvent['type']>(
  engine: AudioEngine,
  type: Type,
  matches: (event: EngineEventOf<Type>) => boolean = () => true,
): Promise<EngineEventOf<Type>> {
  return new Promise((resolve, reject) => {
    let last: EngineEvent | null = null;
    const timer = setTimeout(() => {
      stopListening();
      reject(new Error(`No matching ${type} event came. The last was ${JSON.stringify(last)}.`));
    }, EVENT_TIMEOUT_MS);
    const stopListening = engine.on(type, (event) => {
      last = event;
      if (!matches(event)) return;
      clearTimeout(timer);
      stopListening();
      resolve(event);
    });
  });
}

/** The events of one type that come while `work` runs. */
export async function eventsDuring<Type extends EngineEvent['type']>(
  engine: AudioEngine,
  type: Type,
  work: () => Promise<unknown>,
): Promise<EngineEventOf<Type>[]> {
  const events: EngineEventOf<Type>[] = [];
  const stopListening = engine.on(type, (event) => events.push(event));
  await work().finally(stopListening);
  return events;
}

export async function playFile(engine: AudioEngine, uri = 'demo:organ'): Promise<void> {
  engine.setSource('file', uri);
  await nextEvent(engine, 'fileLoaded');
  engine.start();
  await nextEvent(engine, 'running', ({ on }) => on);
}

export async function checkNoReports(engine: AudioEngine): Promise<void> {
  // Events keep their order, so this answer follows every report that was already on its way.
  await engine.getState();
  checkEqual(await eventsDuring(engine, 'meters', () => pause(200)), []);
}
