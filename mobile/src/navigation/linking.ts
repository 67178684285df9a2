import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { type NamedScreen, screens } from './screenTable';

function mapPathsByName(definitions: NamedScreen[]): Record<string, string> {
  return Object.fromEntries(definitions.map(({ name, path }) => [name, path]));
}

export const menuScreens = screens
  .filter(({ menu }) => menu)
  .sort((first, second) => (first.menu?.order ?? 0) - (second.menu?.order ?? 0));
export const pushedScreens = screens.filter(({ menu }) => !menu);

export type RootParams = { Main: NavigatorScreenParams<ParamListBase> };

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['parvis://'],
  config: {
    path: 'app',
    // Puts Home under a screen that a link opens, so Back stays in the app.
    initialRouteName: 'Main',
    screens: { Main: { screens: mapPathsByName(menuScreens) }, ...mapPathsByName(pushedScreens) },
  },
};
