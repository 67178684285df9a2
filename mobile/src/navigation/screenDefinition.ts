import type { Access } from '@parvis/core/rules/people';
import { type ComponentType, lazy } from 'react';
import type { IconType } from '../components/Icon';
import type { TranslationKey } from '../i18n';

export type ScreenDefinition = {
  /** Under `/app/`. Path and query parameters become the component's props. */
  path: string;
  title: TranslationKey;
  component: ComponentType<never>;
  /** `member` when omitted. A menu screen with `hr` goes in the sidebar's HR group. */
  access?: Access;
  /** Makes it a top-level screen, listed by ascending `order`. Any other screen is pushed. */
  menu?: { icon: IconType; order: number; inTabBar?: boolean };
  /** Passed to `component`, which is then a tab navigator. A tab's path continues this screen's path. */
  tabs?: TabDefinitions;
};

export type TabDefinitions = Record<string, ScreenDefinition & { icon: IconType }>;

export type ScreenDefinitions = Record<string, ScreenDefinition>;

/** On the web, the area's code is downloaded when one of its screens is first opened. */
export function loadLazily<Area extends Record<Name, ComponentType<never>>, Name extends keyof Area>(
  importArea: () => Promise<Area>,
  name: Name,
): Area[Name] {
  const component = lazy(async () => ({ default: (await importArea())[name] as ComponentType }));
  return component as unknown as Area[Name];
}
