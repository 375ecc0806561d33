// Builds the editor's page into the C++ file named on the command line, as plugin/view/Page.h declares it.
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fail, runTool } from './tools';

const target = process.argv[2] ?? fail('Name the C++ file to write.');
const pageFolder = join(dirname(target), 'page');
runTool('npm', ['run', '--silent', 'build:editor', '--', '--logLevel', 'warn', '--outDir', pageFolder]);

// Latin-1 gives one character for each byte.
const bytes = readFileSync(join(pageFolder, 'web/editor.html'), 'latin1');
const literal = bytes.replace(
  /[^ -~]|["\\?]/g,
  (byte) => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
);
writeFileSync(
  target,
  `#include "view/Page.h"\nstd::string_view gyrefold::pageHtml() { return {"${literal}", ${bytes.length}}; }\n`,
);
