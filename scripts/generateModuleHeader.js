// Runs React Native's codegen for the Linux test host: `generateModuleHeader.js <spec> <output directory>`.
const { generate } = require('@react-native/codegen/lib/generators/RNCodegen');
const { TypeScriptParser } = require('@react-native/codegen/lib/parsers/typescript/parser');
const { codegenConfig } = require('../package.json');

const [specPath, outputDirectory] = process.argv.slice(2);
const schema = new TypeScriptParser().parseFile(specPath);
generate({ libraryName: codegenConfig.name, schema, outputDirectory }, { generators: ['modulesCxx'] });
