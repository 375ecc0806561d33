import { execFileSync } from 'node:child_process';
import { findTool } from '../../scripts/tools';

export function readLeftChannel(audioPath) {
  const bytes = execFileSync(findTool('sox'), [audioPath, '-t', 'f32', '-', 'remix', '1'], {
    maxBuffer: Infinity,
  });
  return new Float32Array(Uint8Array.from(bytes).buffer);
}
