/** A Jest transformer for libraries. esbuild compiles them many times faster than Babel does. */
import { transformSync } from 'esbuild';

export default {
  createTransformer: ({ platform }: { platform: string }) => ({
    process: (source: string, file: string) =>
      transformSync(source, {
        // By its real name, a .mjs file would get Node's rules for default imports, not Metro's.
        sourcefile: file.replace(/\.mjs$/, '.js'),
        sourcemap: true,
        sourcesContent: false,
        loader: file.endsWith('js') ? 'jsx' : 'default',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      }),
  }),
};
