import {
  COMMUNITY_PREFERENCES_FORMAT,
  type CommunityPreferences,
} from '@/entities/settings/model/communityPreferencesStore';

import {SAMPLE_CODES} from '../fakes/createFakeCommunityApi';
import type {FakeModes} from '../fakes/createFakeServices';
import {createEntry} from './createStorageEntries';
import {SAMPLE_POSITION, SAMPLE_SESSION} from './sampleLayouts';
import {CORNER_FRESH} from './sampleStores';
import type {Scenario, ScenarioStep} from './Scenario';

const SIGNED_IN: FakeModes = {tokenStorage: 'signedIn'};
const WAIT_FOR_TILES: ScenarioStep = {waitForText: 'GeoNames'};
const COMPLETE_FORM: ScenarioStep[] = [
  {press: 'Set position'},
  {press: "I'm at the store"},
  WAIT_FOR_TILES,
  {press: 'Confirm position'},
  {press: 'I accept the guidelines'},
];

function seedPreferences(preferences: Partial<CommunityPreferences>): Scenario {
  return {
    rawEntries: Object.fromEntries([
      createEntry(COMMUNITY_PREFERENCES_FORMAT, {
        hiddenAuthors: [],
        ...preferences,
      }),
    ]),
  };
}

export function createMapScenario(
  lat: number,
  lon: number,
  zoom: number,
): Scenario {
  return {
    ...seedPreferences({lastSearchedArea: {lat, lon, zoom}}),
    drawerScreen: 'Community',
    steps: [WAIT_FOR_TILES],
  };
}

export function createLondonScenario(
  modes: FakeModes = {},
  ...steps: ScenarioStep[]
): Scenario {
  const {lat, lon} = SAMPLE_POSITION;
  return {
    ...createMapScenario(lat, lon, 13),
    modes,
    steps: [WAIT_FOR_TILES, ...steps],
  };
}

export function createLayoutScenario(
  recordId: string,
  modes: FakeModes = {},
  ...steps: ScenarioStep[]
): Scenario {
  return {stack: [{name: 'CommunityLayout', params: {recordId}}], modes, steps};
}

export function createPublishScenario(
  modes: FakeModes = {},
  ...steps: ScenarioStep[]
): Scenario {
  return {
    stores: [CORNER_FRESH],
    stack: [{name: 'CommunityPublish', params: {storeId: CORNER_FRESH.id}}],
    modes: {...SIGNED_IN, ...modes},
    steps,
  };
}

export const PUBLISHED_STORE = {...CORNER_FRESH, communityId: 'corner-fresh'};

export function createAccountScenario(
  modes: FakeModes = {},
  ...steps: ScenarioStep[]
): Scenario {
  return {
    ...seedPreferences({
      hiddenAuthors: [
        {authorId: 'author-of-hill-grocer', storeName: 'Hill Grocer'},
      ],
    }),
    stores: [PUBLISHED_STORE],
    stack: [{name: 'Account'}],
    modes: {...SIGNED_IN, ...modes},
    steps,
  };
}

function createCodeScenario(code: string): Scenario {
  return {
    stack: [{name: 'SignIn'}],
    steps: [
      {fill: 'Email', text: SAMPLE_SESSION.email},
      {press: 'Send code'},
      {fill: 'Sign-in code', text: code},
    ],
  };
}

export const COMMUNITY_SCENARIOS: Record<string, () => Scenario> = {
  'community-zoom-world': () => ({
    drawerScreen: 'Community',
    steps: [WAIT_FOR_TILES],
  }),
  'community-zoom-europe': () => createMapScenario(50, 5, 3.2),
  'community-zoom-europe-country': () => createMapScenario(53.6, -2.6, 5.6),
  'community-zoom-europe-city': () => createMapScenario(51.5, 0, 9.2),
  'community-zoom-europe-neighbourhood': () =>
    createLondonScenario({location: 'granted'}),
  'community-zoom-america-country': () => createMapScenario(39, -85, 3.8),
  'community-zoom-america-city': () => createMapScenario(40.72, -73.98, 10),
  'community-zoom-america-neighbourhood': () =>
    createMapScenario(40.726, -73.988, 13.5),
  'community-zoom-asia-country': () => createMapScenario(36.5, 136, 5),
  'community-zoom-asia-city': () => createMapScenario(35.6, 139.75, 9.3),
  'community-zoom-asia-neighbourhood': () =>
    createMapScenario(14.582, 120.995, 12.6),
  'community-zoom-antimeridian': () => createMapScenario(-17.2, 179.3, 7),
  'community-map-moved': () =>
    createLondonScenario({location: 'granted'}, {press: 'Zoom out'}),
  'community-map-list': () =>
    createLondonScenario({communityApi: 'crowded'}, {press: 'Show list'}),
  'community-map-crowded': () =>
    createLondonScenario({communityApi: 'crowded'}),
  'community-map-stacked-pins': () =>
    createLondonScenario({}, {press: 'Group of 2 layouts'}),
  'community-map-empty': () => createMapScenario(55.68, 12.5, 10),
  'community-map-searching': () =>
    createLondonScenario({communityApi: 'slow', location: 'slow'}),
  'community-map-offline': () =>
    createLondonScenario({connectivity: 'offline'}),
  'community-map-error': () => createLondonScenario({communityApi: 'server'}),
  'community-map-location-denied': () =>
    createLondonScenario({location: 'denied'}, {press: 'Near me'}),
  'community-layout': () => createLayoutScenario('green-basket'),
  'community-layout-imported': () =>
    createLayoutScenario('daily-pantry', {}, {press: 'Import'}),
  'community-layout-loading': () =>
    createLayoutScenario('green-basket', {communityApi: 'slow'}),
  'community-layout-offline': () =>
    createLayoutScenario('green-basket', {connectivity: 'offline'}),
  'community-layout-removed': () => createLayoutScenario('unknown'),
  'community-layout-newer-format': () => createLayoutScenario('newer-format'),
  'community-layout-damaged': () => createLayoutScenario('damaged-layout'),
  'community-layout-moderation': () =>
    createLayoutScenario('green-basket', {}, {press: 'Report or hide'}),
  'community-layout-report': () =>
    createLayoutScenario(
      'green-basket',
      {},
      {press: 'Report or hide'},
      {press: 'Report layout'},
      {press: 'Spam or advertising'},
    ),
  'community-publish': () => createPublishScenario(),
  'community-publish-signed-out': () =>
    createPublishScenario({tokenStorage: 'signedOut'}),
  'community-publish-offline': () =>
    createPublishScenario({connectivity: 'offline'}),
  'community-publish-incomplete': () =>
    createPublishScenario({}, {press: 'Publish'}),
  'community-publish-position': () =>
    createPublishScenario({}, ...COMPLETE_FORM.slice(0, 3)),
  'community-publish-position-denied': () =>
    createPublishScenario({location: 'denied'}, ...COMPLETE_FORM.slice(0, 3)),
  'community-publish-coordinates': () =>
    createPublishScenario(
      {},
      {press: 'Set position'},
      {press: 'Paste coordinates'},
      {fill: 'Coordinates', text: '12 High Street'},
      {press: 'Show on map'},
    ),
  'community-publish-photo': () => createPublishScenario({}, {press: 'Photos'}),
  'community-publish-camera-denied': () =>
    createPublishScenario({photoPicker: 'denied'}, {press: 'Camera'}),
  'community-publish-banned': () =>
    createPublishScenario({communityApi: 'authorBanned'}, ...COMPLETE_FORM, {
      press: 'Publish',
    }),
  'community-publish-update': () => ({
    ...createPublishScenario(),
    stores: [PUBLISHED_STORE],
  }),
  'community-sign-in': () => ({stack: [{name: 'SignIn'}]}),
  'community-sign-in-code': () => createCodeScenario('482'),
  'community-sign-in-wrong-code': () => createCodeScenario('482913'),
  'community-sign-in-expired-code': () =>
    createCodeScenario(SAMPLE_CODES.expired),
  'community-sign-in-too-many-attempts': () =>
    createCodeScenario(SAMPLE_CODES.exhausted),
  'community-account': () => createAccountScenario(),
  'community-account-signed-out': () =>
    createAccountScenario({tokenStorage: 'signedOut'}),
  'community-account-offline': () =>
    createAccountScenario({connectivity: 'offline'}),
  'community-account-layout': () =>
    createAccountScenario({}, {press: 'Corner Fresh'}),
  'community-account-delete': () =>
    createAccountScenario({}, {press: 'Delete account'}),
  'community-guidelines': () => ({stack: [{name: 'Guidelines'}]}),
  'community-privacy': () => ({stack: [{name: 'Privacy'}]}),
};
