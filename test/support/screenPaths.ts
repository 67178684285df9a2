import { build } from 'esbuild';

/** Evaluates the app's table of screens in Node, with an empty module for each component and icon. */
async function loadScreenTable() {
  const { outputFiles } = await build({
    entryPoints: ['mobile/src/navigation/screenTable.ts'],
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'table-only',
        setup({ onResolve, onLoad }) {
          onResolve({ filter: /^[^.]|\/screens\/|Navigator$/ }, ({ path }) => ({ path, namespace: 'empty' }));
          onLoad({ filter: /./, namespace: 'empty' }, () => ({
            contents: 'module.exports = { lazy() {} };',
          }));
        },
      },
    ],
  });
  return (await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`)).screens;
}

/** Returns the path and the access of every screen and tab. */
export async function listScreenPaths() {
  return (await loadScreenTable()).flatMap(({ path, access, tabs }) =>
    tabs ? Object.values(tabs).map((tab) => ({ path: `${path}/${tab.path}`, access })) : [{ path, access }],
  );
}
