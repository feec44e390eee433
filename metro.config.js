const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('@react-native/metro-config');

// Xcode and Gradle start Metro directly, so the files in generated/ are built here.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/generate.ts'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = getDefaultConfig(__dirname);
