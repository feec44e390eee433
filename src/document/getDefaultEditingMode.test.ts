import { getDefaultEditingMode } from './getDefaultEditingMode';

test.each(['config.yaml', 'Package.JSON', '.env', '.env.local', 'nginx.conf', 'Makefile'])(
  '%s is code',
  (name) => {
    expect(getDefaultEditingMode(name)).toBe('code');
  },
);

test.each(['notes.txt', 'README.md', 'Chapter 1', 'Mr. Smith', 'json.txt'])('%s is prose', (name) => {
  expect(getDefaultEditingMode(name)).toBe('prose');
});
