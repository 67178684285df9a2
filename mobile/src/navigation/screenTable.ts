import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { accountScreens } from './areas/account';
import { advanceScreens } from './areas/advances';
import { auditScreens } from './areas/audit';
import { benefitScreens } from './areas/benefits';
import { cardScreens } from './areas/cards';
import { chatScreens } from './areas/chat';
import { communityScreens } from './areas/community';
import { companyScreens } from './areas/company';
import { dealScreens } from './areas/deals';
import { eventScreens } from './areas/events';
import { expenseScreens } from './areas/expenses';
import { importScreens } from './areas/imports';
import { insightScreens } from './areas/insights';
import { leaverScreens } from './areas/leavers';
import { moderationScreens } from './areas/moderation';
import { newsScreens } from './areas/news';
import { payoutScreens } from './areas/payouts';
import { peopleScreens } from './areas/people';
import { poolScreens } from './areas/pools';
import { rideScreens } from './areas/rides';
import { settingsScreens } from './areas/settings';
import { surveyScreens } from './areas/surveys';
import type { ScreenDefinition, ScreenDefinitions } from './screenDefinition';

/** The menu, the titles, the links and the parameter types all follow from this table. */
const screenTable = {
  ...accountScreens,
  ...expenseScreens,
  ...newsScreens,
  ...companyScreens,
  ...surveyScreens,
  ...eventScreens,
  ...chatScreens,
  ...dealScreens,
  ...poolScreens,
  ...rideScreens,
  ...cardScreens,
  ...benefitScreens,
  ...advanceScreens,
  ...moderationScreens,
  ...importScreens,
  ...auditScreens,
  ...peopleScreens,
  ...settingsScreens,
  ...communityScreens,
  ...payoutScreens,
  ...insightScreens,
  ...leaverScreens,
};

export type NamedScreen = ScreenDefinition & { name: string };

export function listScreens(definitions: ScreenDefinitions): NamedScreen[] {
  return Object.entries(definitions).map(([name, screen]) => ({ ...screen, name }));
}

export const screens = listScreens(screenTable);

type ScreenTable = typeof screenTable;
type ScreenName = keyof ScreenTable;
type MenuScreenName = {
  [Name in ScreenName]: ScreenTable[Name] extends { menu: object } ? Name : never;
}[ScreenName];

type PropsAsParams<Screen> = Screen extends { component: (props: infer Props) => unknown }
  ? object extends Props
    ? (Props & object) | undefined
    : Props
  : never;

type ScreenParams<Name extends ScreenName> = ScreenTable[Name] extends { tabs: infer Tabs }
  ? NavigatorScreenParams<{ [Tab in keyof Tabs]: PropsAsParams<Tabs[Tab]> }> | undefined
  : PropsAsParams<ScreenTable[Name]>;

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
