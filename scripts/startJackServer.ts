import { execFileSync, spawn } from 'node:child_process';
import { findTool } from './tools';

export const JACK_RATE_HZ = 48000;

/**
 * Starts a JACK server with a dummy device. Child processes connect to it, and it ends with this process.
 * Use a fixed `name`: JACK has eight server slots, and only the same name reclaims the slot of a killed server.
 */
export function startJackServer(name: string): void {
  process.env.JACK_DEFAULT_SERVER = name;
  // In synchronous mode the server waits for slow clients, so a loaded machine drops no audio.
  const serverOptions = ['--no-realtime', '--sync', '--timeout', '5000'];
  const driverOptions = ['-d', 'dummy', '--rate', String(JACK_RATE_HZ), '--period', '1024'];
  const server = spawn(findTool('jackd'), [...serverOptions, ...driverOptions], { stdio: 'ignore' });
  server.unref();
  process.on('exit', () => server.kill());
  execFileSync(findTool('jack_wait'), ['--wait', '--timeout', '30'], { stdio: 'ignore' });
}
