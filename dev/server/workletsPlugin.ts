import { transformAsync } from '@babel/core';

const WORKLET_PATH =
  /(\/src\/.*\.tsx?|react-native-(gesture-handler|keyboard-controller)\/.*\.js)$/;
const WORKLET_SOURCE = /['"]worklet['"]|react-native-reanimated|use\w+Gesture\(/;

/** Runs the worklets Babel plugin, as Metro does, on the files that can contain a worklet. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre' as const,
    transform: {
      filter: { id: WORKLET_PATH, code: WORKLET_SOURCE },
      async handler(source: string, filename: string) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
