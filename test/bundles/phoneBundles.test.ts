// Builds the release bundles that Xcode and Gradle would embed.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { before, describe, test } from 'node:test';
import { createTemporaryDirectory, REPOSITORY } from '../../scripts/tools';

const HERMESC_DIRECTORY = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const HERMESC = join(REPOSITORY, 'node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORY, 'hermesc');
const outputDirectory = createTemporaryDirectory();

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = join(outputDirectory, `${platform}.bundle`);
    let sourcePaths;

    before(() => {
      const command = `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js`;
      execFileSync('npx', [
        ...command.split(' '),
        '--bundle-output',
        bundlePath,
        '--sourcemap-output',
        `${bundlePath}.map`,
      ]);
      sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map((path) =>
        relative(REPOSITORY, path),
      );
    });

    test('compiles with hermesc', () => {
      execFileSync(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
      assert.ok(statSync(`${bundlePath}.hbc`).size > 0);
    });

    test('uses the TurboModule', () => {
      assert.ok(sourcePaths.includes('src/services/engine/phone/specs/NativeGyrefold.ts'));
    });

    test('contains no stand-in and no browser adapter', () => {
      const forbidden =
        /^(dev|test|web)\/|^src\/.*\/(browser|editor|wasm)\/|^node_modules\/(react-native-web|react-dom)\//;
      assert.deepEqual(
        sourcePaths.filter((path) => forbidden.test(path)),
        [],
      );
    });
  });
}
