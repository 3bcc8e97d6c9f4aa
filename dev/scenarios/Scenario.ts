import type {InitialState} from '@react-navigation/native';

import type {DrawerRoutes, StackRoutes} from '@/shared/navigation/routes';

import type {FakeModes} from '../fakes/createFakeServices';
import type {SeedData} from './createStorageEntries';

type StackEntry = {
  [Name in keyof StackRoutes]: {name: Name; params?: StackRoutes[Name]};
}[keyof StackRoutes];

/** An action on the control with the given accessibility label. */
export type ScenarioStep =
  | {press: string}
  | {longPress: string}
  | {fill: string; text: string}
  | {waitForText: string};

/** A state of the app, for a test, the preview or a screenshot. */
export interface Scenario extends SeedData {
  modes?: FakeModes;
  drawerScreen?: keyof DrawerRoutes;
  /** The screens above the drawer, the last on top. */
  stack?: StackEntry[];
  /** What the screenshot runner does before it captures the screen. */
  steps?: ScenarioStep[];
}

export function createNavigationState({
  drawerScreen = 'List',
  stack = [],
}: Scenario): InitialState | undefined {
  if (drawerScreen === 'List' && stack.length === 0) {
    return undefined;
  }
  return {
    routes: [{name: 'Home', state: {routes: [{name: drawerScreen}]}}, ...stack],
  };
}

export function getScenarioModes({isPro, modes}: Scenario): FakeModes {
  return {billing: isPro ? 'subscribed' : undefined, ...modes};
}
