// Lets code import a Markdown file as its text. Metro calls `transform` for every file.
const babelTransformer = require('@react-native/metro-babel-transformer');

module.exports = {
  ...babelTransformer,
  transform: (file) =>
    babelTransformer.transform(
      file.filename.endsWith('.md') ? { ...file, src: `export default ${JSON.stringify(file.src)};` } : file,
    ),
};
