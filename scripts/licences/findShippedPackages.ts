import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { REPOSITORY } from '../tools';

export interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

// React Native's packages list their build tools among their dependencies. No bundle holds these.
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@(types|jridgewell)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-plugin-.*|commander|convert-source-map|cross-fetch|hermes-compiler|loose-envify)$/,
  /^(metro-source-map|pretty-format|react-devtools-core|tinyglobby|ws|yargs)$/,
];

const readManifest = (folder: string) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;

function locate(name: string, from: string): string {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === REPOSITORY) throw new Error(`${name} is not installed. Run npm ci.`);
  return locate(name, dirname(from));
}

/** The app's dependencies and all of theirs, by folder. */
export function findShippedPackages(): Map<string, Manifest> {
  const packages = new Map([[REPOSITORY, readManifest(REPOSITORY)]]);
  for (const [parent, { dependencies = {} }] of packages) {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOLS.some((pattern) => pattern.test(name))) continue;
      const folder = locate(name, parent);
      packages.set(folder, readManifest(folder));
    }
  }
  packages.delete(REPOSITORY);
  return packages;
}
