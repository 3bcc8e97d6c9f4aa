import {readFileSync} from 'node:fs';
import path from 'node:path';

import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 5173);

/** The color wheel loads its images with Metro's `require('….png')`. */
const inlineColorWheelImages: Plugin = {
  name: 'inline-color-wheel-images',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-wheel-color-picker\/.*\.js$/},
    handler: (code, id) =>
      code.replace(/require\(['"](.+?\.png)['"]\)/g, (_, imagePath) => {
        const base64 = readFileSync(
          path.resolve(path.dirname(id), imagePath),
          'base64',
        );
        return JSON.stringify(`data:image/png;base64,${base64}`);
      }),
  },
};

export default defineConfig({
  plugins: [
    inlineColorWheelImages,
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
  ],
  envPrefix: 'API_PORT',
  resolve: {tsconfigPaths: true},
  optimizeDeps: {rolldownOptions: {plugins: [inlineColorWheelImages]}},
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 8000,
  },
  clearScreen: false,
  server: {port, strictPort: true},
  preview: {port, strictPort: true},
});
