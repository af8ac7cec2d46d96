import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SCRIPT_FILE_PATTERN = /\.[jt]sx?$/;
const OPTIMIZED_DEPENDENCY_PATTERN = /node_modules\/\.vite\//;
const WORKLET_SOURCE_PATTERN = /['"](worklet|react-native-(reanimated|gesture-handler|worklets))['"]/;

/** Applies the worklet transform that Reanimated and Gesture Handler get from babel-preset-expo on the phone. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: SCRIPT_FILE_PATTERN, exclude: OPTIMIZED_DEPENDENCY_PATTERN},
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          // In a .ts file, the JSX parser would read a generic arrow function as an element.
          parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}
