import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SCRIPT_PATTERN = /\.(tsx?|m?js)$/;
const WORKLET_PATTERN = /['"]worklet['"]|react-native-reanimated/;

/** Runs the Babel plugin that Reanimated needs, on the files that can contain worklets. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, filePath) {
      if (!SCRIPT_PATTERN.test(filePath) || !WORKLET_PATTERN.test(code)) return null;
      const result = await transformAsync(code, {
        filename: filePath,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filePath.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}
