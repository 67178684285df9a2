import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Resolved by package name, which gives the same directory from `src/` and from the bundle in `dist/`.
const serverDirectory = dirname(createRequire(import.meta.url).resolve('@parvis/server/package.json'));

export const migrationDirectory = join(serverDirectory, 'migrations');
export const webAppDirectory = join(serverDirectory, '../mobile/dist/web');
