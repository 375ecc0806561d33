import type { EngineCommand, EngineEvent, EngineTransport } from '../protocol';
import type { ShellRequest } from './ShellRequest';

type Reply = { type: 'reply'; requestId: number } & ({ result: unknown } | { error: string });

/** A web view's bridge or the TurboModule. Every message is JSON. */
interface ShellChannel {
  sendCommand: (json: string) => void;
  sendRequest: (json: string) => void;
  setListener: (listener: (json: string) => void) => void;
}

/** Carries the engine's protocol and the shell's requests over `channel`. */
export function connectToShell(channel: ShellChannel): { transport: EngineTransport; request: ShellRequest } {
  const listeners = new Set<(event: EngineEvent) => void>();
  const unanswered = new Map<number, (reply: Reply) => void>();
  let requestCount = 0;
  const send = (command: EngineCommand) => channel.sendCommand(JSON.stringify(command));

  channel.setListener((json) => {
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
      channel.sendRequest(JSON.stringify({ type: 'request', requestId, method, params }));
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
