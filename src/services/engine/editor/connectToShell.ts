import type { EngineEvent, EngineTransport } from '../protocol';
import type { ShellRequest } from './ShellRequest';
import type { ViewBridge } from './ViewBridge';

type Reply = { type: 'reply'; requestId: number } & ({ result: unknown } | { error: string });

/** Carries the engine's protocol and the page's requests over a web view's one channel. */
export function connectToShell(view: ViewBridge): { transport: EngineTransport; request: ShellRequest } {
  const listeners = new Set<(event: EngineEvent) => void>();
  const unanswered = new Map<number, (reply: Reply) => void>();
  let requestCount = 0;
  const send = (message: object) => view.send(JSON.stringify(message));

  view.listen((json) => {
    const message = JSON.parse(json) as EngineEvent | Reply;
    if (message.type === 'reply') {
      unanswered.get(message.requestId)?.(message);
      unanswered.delete(message.requestId);
    } else {
      for (const listener of [...listeners]) listener(message);
    }
  });

  async function request(method: string, params: object): Promise<unknown> {
    const requestId = ++requestCount;
    const reply = await new Promise<Reply>((resolve) => {
      unanswered.set(requestId, resolve);
      send({ type: 'request', requestId, method, params });
    });
    if ('error' in reply) throw new Error(reply.error);
    return reply.result;
  }

  function onMessage(listener: (event: EngineEvent) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { transport: { send, onMessage }, request: request as ShellRequest };
}
