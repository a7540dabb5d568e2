module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/firmware'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!d3-array|internmap)'],
  testTimeout: 300_000,
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  globalSetup: '<rootDir>/e2e/firmware/support/requireTools.ts',
  // The rig steps these timers with the simulator, and waits on setImmediate for promises to settle.
  fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate', 'nextTick'] },
};
