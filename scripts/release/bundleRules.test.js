const { verifyBundle } = require('./bundleRules');

function createBundle(sourcePath, bytecodeByteCount = 1000) {
  return { sourcePaths: ['/index.js', sourcePath], bytecodeByteCount };
}

test.each([
  '/dev/preview/index.tsx',
  '/test/fakes/createFakeServices.ts',
  '/node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', sourcePath => {
  expect(() => verifyBundle(createBundle(sourcePath))).toThrow(sourcePath);
});

test.each(['/src/App.tsx', '/node_modules/expo/src/dev/index.ts'])(
  'accepts a bundle that contains %s',
  sourcePath => {
    expect(() => verifyBundle(createBundle(sourcePath))).not.toThrow();
  },
);

test('rejects 8 MB of bytecode', () => {
  expect(() => verifyBundle(createBundle('/src/App.tsx', 8_000_000))).toThrow(
    'must be below 8000000, received 8000000',
  );
});

test('rejects source paths in an unknown format', () => {
  expect(() =>
    verifyBundle({ sourcePaths: ['../index.js'], bytecodeByteCount: 1000 }),
  ).toThrow('must contain "/index.js"');
});
