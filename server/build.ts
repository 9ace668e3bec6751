import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    // Forked by the server, which expects it in its own directory.
    'reader-process': 'src/features/statements/reader/reader-process.ts',
  },
  // Keeps the reader's PDF and XLSX libraries from loading until a file needs them.
  splitting: true,
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // `core` is TypeScript source, so it is bundled. npm packages stay external.
  external: Object.keys(dependencies).filter((name) => name !== '@bekal/core'),
  logLevel: 'warning',
});
