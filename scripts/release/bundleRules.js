const BYTECODE_LIMIT_BYTE_COUNT = 8_000_000;

// Source map paths start at the project directory, with a leading slash.
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test)\//,
  /\/node_modules\/react-native-web\//,
];

/** Throws when the bundle contains development code or is too large. */
function verifyBundle({ sourcePaths, bytecodeByteCount }) {
  // The patterns would match nothing if Metro changed the format of its paths.
  if (!sourcePaths.includes('/index.js')) {
    throw new Error('sourcePaths must contain "/index.js"');
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The release bundle contains development code:\n${forbiddenPaths.join('\n')}`,
    );
  }
  if (bytecodeByteCount >= BYTECODE_LIMIT_BYTE_COUNT) {
    throw new Error(
      `bytecodeByteCount must be below ${BYTECODE_LIMIT_BYTE_COUNT}, received ${bytecodeByteCount}`,
    );
  }
}

module.exports = { verifyBundle };
