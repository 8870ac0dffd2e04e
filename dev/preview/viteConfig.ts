import path from 'node:path';
import type { InlineConfig } from 'vite';
import type { AppConfig } from '../../src/interfaces/AppConfig';

// The `.web` files are the UI libraries' own browser builds.
const extensions = ['.web.js', '.js', '.ts', '.tsx', '.mjs', '.json'];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export function createViteConfig(appConfig: AppConfig, isDevelopment: boolean): InlineConfig {
  const pages = ['index.html', 'app.html'].map(name => path.join(__dirname, name));
  const define = { __DEV__: String(isDevelopment), global: 'globalThis' };
  return {
    configFile: false,
    root: __dirname,
    logLevel: 'warn',
    define: { ...define, PREVIEW_CONFIG: JSON.stringify(appConfig) },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
    },
    worker: { format: 'es' },
    build: {
      chunkSizeWarningLimit: Infinity,
      minify: false,
      rolldownOptions: { input: pages, moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
}
