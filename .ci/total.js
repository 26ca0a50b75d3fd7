const { existsSync, readFileSync } = require('node:fs');

// A runner leaves no report when an earlier step has failed.
const reportOf = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});

const {
  numPassedTests = 0,
  numFailedTests = 0,
  numRuntimeErrorTestSuites = 0,
} = reportOf('jest-results.json');
const { stats: { expected = 0, flaky = 0, unexpected = 0 } = {}, errors = [] } =
  reportOf('playwright-results.json');

console.log(
  `${numPassedTests + expected + flaky} passed, ${numFailedTests + numRuntimeErrorTestSuites + unexpected + errors.length} failed`,
);
