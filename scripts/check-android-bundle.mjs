// Checks the production bundle that `npm run bundle:android` exported to build/android.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'build/android/_expo/static/js/android';
const MAX_BYTECODE_BYTES = 7_000_000;
// Metro lists each source relative to the project root, with a leading slash.
const DEVELOPMENT_SOURCE = /^\/(dev|test|contract|node_modules\/sql\.js)\/|^\/src\/.*\.test\.tsx?$/;

const bytecodeName = readdirSync(BUNDLE_DIRECTORY).find((fileName) => fileName.endsWith('.hbc'));
const bytecodePath = path.join(BUNDLE_DIRECTORY, bytecodeName);
const bytecodeBytes = statSync(bytecodePath).size;
/** @type {{ sources: string[] }} */
const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

if (!sources.includes('/src/root.tsx')) {
  throw new Error('The source map does not list /src/root.tsx, so DEVELOPMENT_SOURCE cannot match its paths');
}
if (developmentSources.length > 0) {
  throw new Error(`The production bundle holds development modules: ${developmentSources.join(', ')}`);
}
if (bytecodeBytes > MAX_BYTECODE_BYTES) {
  throw new Error(`The bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
}
console.log(
  `Android bundle: ${sources.length} modules, none for development, ${bytecodeBytes} bytes of bytecode`,
);
