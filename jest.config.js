module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
    },
  ],
};
