import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import corePackage from '../core/package.json';
import serverPackage from './package.json';

const sourcePaths = await readdir('src', { recursive: true });
const workerPaths = sourcePaths.filter((path) => path.endsWith('.worker.ts')).map((path) => `src/${path}`);
const dependencyNames = Object.keys({ ...corePackage.dependencies, ...serverPackage.dependencies });
// Node takes a second to load these libraries' hundreds of ES modules one by one.
const bundledNames = ['@parvis/core', 'fastify-type-provider-zod', 'kysely', 'zod'];
// An operator's own entry points, which hand providers to `startServer`.
const extraEntryPaths = process.argv.slice(2);

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts', ...workerPaths, ...extraEntryPaths],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  // Lets the CommonJS dependencies of the bundled libraries load Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  platform: 'node',
  target: 'node20',
  external: dependencyNames.filter((name) => !bundledNames.includes(name)),
});
