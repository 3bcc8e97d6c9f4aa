import dayjs from 'dayjs';

import {ENTITLEMENT_FORMAT} from '@/entities/entitlement/model/entitlementStore';

import {SAMPLE_NOW} from '../fakes/createFakeClock';
import type {FakeModes} from '../fakes/createFakeServices';
import {createEntry} from './createStorageEntries';
import type {Scenario} from './Scenario';
import {createLargeList, WEEKLY_LIST} from './tripScenarios';

export const PAYWALL: Scenario = {stack: [{name: 'Paywall', params: {}}]};

export const FREE_SETTINGS: Scenario = {
  ...WEEKLY_LIST,
  isPro: false,
  settings: {},
  drawerScreen: 'Settings',
};

export const PRO_SETTINGS: Scenario = {
  ...FREE_SETTINGS,
  isPro: true,
  settings: {
    accentColor: '#8A2E9E',
    appIcon: 'midnight',
    routeStrategy: 'coldLast',
    autoStaples: true,
  },
};

const SCROLL_TO_ROUTES = [{waitForText: 'Chilled and frozen at the end'}];

/** Returns a subscriber whom billing last confirmed `ageMinutes` ago. */
export function createOfflineSubscriber(ageMinutes: number): Scenario {
  const checkedAt = dayjs(SAMPLE_NOW)
    .subtract(ageMinutes, 'minute')
    .toISOString();
  return {
    modes: {billing: 'offline', connectivity: 'offline'},
    rawEntries: Object.fromEntries([
      createEntry(ENTITLEMENT_FORMAT, {pro: true, checkedAt}),
    ]),
  };
}

function createPurchase(
  billing: FakeModes['billing'],
  expectedText: string,
): Scenario {
  return {
    ...PAYWALL,
    modes: {billing},
    steps: [{press: 'Subscribe'}, {waitForText: expectedText}],
  };
}

export const SETTINGS_SCENARIOS: Record<string, () => Scenario> = {
  settings: () => FREE_SETTINGS,
  'settings-pro': () => PRO_SETTINGS,
  'settings-lapsed': () => ({...PRO_SETTINGS, modes: {billing: 'lapsed'}}),
  'settings-custom-color': () => ({
    ...PRO_SETTINGS,
    settings: {accentColor: '#FF7A1A'},
    steps: [{press: 'Custom colour'}],
  }),
  'settings-routes': () => ({...FREE_SETTINGS, steps: SCROLL_TO_ROUTES}),
  'settings-routes-no-store': () => ({
    drawerScreen: 'Settings',
    steps: SCROLL_TO_ROUTES,
  }),
  'settings-routes-empty-list': () => ({
    ...PRO_SETTINGS,
    items: [],
    steps: SCROLL_TO_ROUTES,
  }),
  'settings-routes-150-aisles': () => ({
    ...createLargeList(150, 600),
    drawerScreen: 'Settings',
    steps: SCROLL_TO_ROUTES,
  }),
  'settings-links': () => ({
    ...FREE_SETTINGS,
    steps: [...SCROLL_TO_ROUTES, {waitForText: 'What stays on your phone'}],
  }),
  paywall: () => PAYWALL,
  'paywall-feature': () => ({
    stack: [{name: 'Paywall', params: {feature: 'customStores'}}],
  }),
  'paywall-trial': () => createPurchase('trial', "You're subscribed"),
  'paywall-subscribed': () => createPurchase('subscribed', "You're subscribed"),
  'paywall-waiting': () => createPurchase('slow', 'Waiting'),
  'paywall-slow': () => createPurchase('slow', 'longer than usual'),
  'paywall-pending': () => createPurchase('pending', 'pending'),
  'paywall-cancelled': () => createPurchase('cancelled', 'cancelled'),
  'paywall-refused': () => createPurchase('refusing', 'declined'),
  'paywall-nothing-to-restore': () => ({
    ...PAYWALL,
    steps: [{press: 'Restore'}],
  }),
  'paywall-offline': () => ({...PAYWALL, modes: {connectivity: 'offline'}}),
  'paywall-unavailable': () => ({...PAYWALL, modes: {billing: 'unavailable'}}),
  'paywall-lapsed': () => ({...PAYWALL, modes: {billing: 'lapsed'}}),
  'paywall-unconfirmed': () => ({
    ...PAYWALL,
    ...createOfflineSubscriber(8 * 24 * 60),
  }),
};
