import type { EngineEvent, EngineTransport } from '../protocol';

export function createBrowserTransport(): EngineTransport {
  const listeners = new Set<(event: EngineEvent) => void>();
  return {
    send({ type }) {
      if (type === 'connect')
        queueMicrotask(() => listeners.forEach((listener) => listener({ type: 'ready' })));
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
