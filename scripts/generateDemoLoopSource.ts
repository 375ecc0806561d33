// Writes the demo loops as C++, for the native player. Usage: generateDemoLoopSource.ts <source> <loop>...
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'node:path';

function lookUp(loopPath: string): string {
  const bytes = readFileSync(loopPath);
  // A compiler takes one long string far sooner than a list of as many numbers.
  const escaped = bytes.toString('hex').replace(/../g, '\\x$&');
  return `  if (uri == "demo:${parse(loopPath).name}") return {"${escaped}", ${bytes.length}};`;
}

const [sourcePath, ...loopPaths] = process.argv.slice(2);
if (sourcePath === undefined) throw new Error('Give the path of the source file to write.');
writeFileSync(
  sourcePath,
  [
    '// Generated from assets/loops.',
    '#include "player/files/DemoLoops.h"',
    'std::string_view gyrefold::demoLoopBytes(std::string_view uri) {',
    ...loopPaths.map(lookUp),
    '  return {};',
    '}',
    '',
  ].join('\n'),
);
