import type { EngineEventOf } from '../../engine/protocol';

/** From here up, status bytes are clock and other system messages, which the mapper has no use for. */
const FIRST_SYSTEM_STATUS = 0xf0;

/** Listens to every Web MIDI input, as they come and go. The browser is asked only once this is enabled. */
export function createMidiInputs(
  emit: (event: EngineEventOf<'midiDevices'>) => void,
  onMessage: (bytes: Uint8Array) => void,
) {
  let isEnabled = false;
  let access: MIDIAccess | null = null;

  function forward({ data }: MIDIMessageEvent): void {
    if (data?.[0] !== undefined && data[0] < FIRST_SYSTEM_STATUS) onMessage(data);
  }

  function followInputs(): void {
    const inputs = [...(access?.inputs.values() ?? [])];
    for (const input of inputs) {
      input.onmidimessage = isEnabled ? forward : null;
      // Windows gives a port to one program at a time.
      if (!isEnabled) void input.close();
    }
    const names = inputs.filter(({ state }) => state === 'connected').map(({ name, id }) => name ?? id);
    if (isEnabled) emit({ type: 'midiDevices', access: 'granted', names });
  }

  async function setEnabled(enabled: boolean): Promise<void> {
    if (enabled === isEnabled) return;
    isEnabled = enabled;
    try {
      if (enabled && access === null) {
        const granted = await navigator.requestMIDIAccess();
        access ??= granted;
        access.onstatechange = followInputs;
      }
      followInputs();
    } catch (error) {
      const isRefused =
        error instanceof DOMException && ['NotAllowedError', 'SecurityError'].includes(error.name);
      emit({ type: 'midiDevices', access: isRefused ? 'denied' : 'unsupported', names: [] });
    }
  }

  return { setEnabled };
}
