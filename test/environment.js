const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { Script } = require('node:vm');

const WASM_PATH = require.resolve('@evolu/sqlite-wasm/sqlite3.wasm');
const LOADER_PATH = join(dirname(WASM_PATH), 'sqlite3.js');

const wasmBinary = readFileSync(WASM_PATH);
const loaderScript = new Script(readFileSync(LOADER_PATH, 'utf8'), {
  filename: LOADER_PATH,
});

// Node has these built-ins and Hermes does not, on at least one platform.
const BUILT_INS_MISSING_ON_HERMES = [
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.NumberFormat.prototype.formatToParts',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'TextDecoder',
  'structuredClone',
];

function deleteProperty(root, propertyPath) {
  const names = propertyPath.split('.');
  const propertyName = names.pop();
  const owner = names.reduce((object, name) => object[name], root);
  delete owner[propertyName];
}

// The loader runs in the tests' own context because it checks callbacks with
// instanceof, and tests check its errors in the same way.
function initializeSqlite(context) {
  // Its warnings repeat errors that it also throws, or concern unused storage.
  context.sqlite3ApiConfig = { warn() {} };
  loaderScript.runInContext(context);
  return context.sqlite3InitModule({ wasmBinary });
}

// Playwright needs built-ins that the tests' context lacks. It loads on first
// use because few tests print.
const pdfTools = {
  printPdf: html => require('../dev/preview/printPdf').printPdf(html),
  extractPageTexts: pdfBytes =>
    require('./extractPageTexts').extractPageTexts(pdfBytes),
};

module.exports = class HermesLikeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.sqlite3 = await initializeSqlite(this.getVmContext());
    this.global.pdfTools = pdfTools;
    for (const propertyPath of BUILT_INS_MISSING_ON_HERMES) {
      deleteProperty(this.global, propertyPath);
    }

    // Tests see a copy of process.env; only the original controls the time zone.
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('UTC');
  }
};
