// Makes Metro import Markdown as text and WOFF2 as a data URL, as Vite does for the plugin editor.
const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const babelTransformer = require('@react-native/metro-babel-transformer');

const createStringModule = (text) => `export default ${JSON.stringify(text)};`;

function getModuleSource({ filename, src, options }) {
  if (filename.endsWith('.md')) return createStringModule(src);
  if (!filename.endsWith('.woff2')) return src;
  // `src` is decoded as UTF-8, which corrupts binary files.
  const base64 = readFileSync(resolve(options.projectRoot, filename), 'base64');
  return createStringModule(`data:font/woff2;base64,${base64}`);
}

module.exports = {
  ...babelTransformer,
  transform: (file) => babelTransformer.transform({ ...file, src: getModuleSource(file) }),
};
