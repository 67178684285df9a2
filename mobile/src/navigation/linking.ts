import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { listScreens, type NamedScreen, screens } from './screenTable';

type PathsByName = Record<string, { path: string; screens?: PathsByName }>;

function mapPathsByName(definitions: NamedScreen[]): PathsByName {
  return Object.fromEntries(
    definitions.map(({ name, path, tabs }) => [
      name,
      { path, ...(tabs && { screens: mapPathsByName(listScreens(tabs)) }) },
    ]),
  );
}

export const menuScreens = screens
  .filter(({ menu }) => menu)
  .sort((first, second) => (first.menu?.order ?? 0) - (second.menu?.order ?? 0));
export const pushedScreens = screens.filter(({ menu }) => !menu);

type RootParams = { Main: NavigatorScreenParams<ParamListBase> };

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['parvis://'],
  config: {
    path: 'app',
    // Puts Home under a screen that a link opens, so Back stays in the app.
    initialRouteName: 'Main',
    screens: { Main: { screens: mapPathsByName(menuScreens) }, ...mapPathsByName(pushedScreens) },
  },
};
