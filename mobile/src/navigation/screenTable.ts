import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { accountScreens } from './areas/account';
import { expenseScreens } from './areas/expenses';
import type { ScreenDefinition } from './screenDefinition';

/** The menu, the titles, the links and the parameter types all follow from this table. */
const screenTable = {
  ...accountScreens,
  ...expenseScreens,
};

export type NamedScreen = ScreenDefinition & { name: string };

export const screens: NamedScreen[] = Object.entries(screenTable).map(([name, screen]) => ({
  ...screen,
  name,
}));

type ScreenTable = typeof screenTable;
type ScreenName = keyof ScreenTable;
type MenuScreenName = {
  [Name in ScreenName]: ScreenTable[Name] extends { menu: object } ? Name : never;
}[ScreenName];

type ScreenParams<Name extends ScreenName> =
  Parameters<ScreenTable[Name]['component']> extends [infer Props]
    ? object extends Props
      ? Props | undefined
      : Props
    : undefined;

type StackParams = { [Name in Exclude<ScreenName, MenuScreenName>]: ScreenParams<Name> } & {
  Main: NavigatorScreenParams<{ [Name in MenuScreenName]: ScreenParams<Name> }>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
  /** For `useNavigation<StackNavigation>()`, which adds `replace`, `push` and `popTo`. */
  type StackNavigation = NativeStackNavigationProp<StackParams>;
}
