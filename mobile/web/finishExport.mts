import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';

// Adds the service worker and compressed copies to Expo's web export.

const exportDirectory = 'dist/web';
const exportedPaths = (await readdir(exportDirectory, { recursive: true })).sort();
const codePaths = exportedPaths.filter((path) => ['.js', '.css'].includes(extname(path)));

await build({
  entryPoints: ['web/serviceWorker.ts'],
  outfile: join(exportDirectory, 'service-worker.js'),
  bundle: true,
  define: {
    // Each path holds the hash of its content.
    BUILD_HASH: JSON.stringify(createHash('sha256').update(codePaths.join()).digest('hex')),
    APP_FILE_URLS: JSON.stringify(codePaths.map((path) => `/app/${path}`)),
  },
});

async function writeCompressedCopies(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

await Promise.all(codePaths.map((path) => writeCompressedCopies(join(exportDirectory, path))));
