import {act, render, screen, userEvent} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {App} from '@/app/App';

import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {applyModes} from '../fakes/ModeControl';
import {createStorageEntries} from '../scenarios/createStorageEntries';
import {
  createNavigationState,
  getScenarioModes,
  type Scenario,
} from '../scenarios/Scenario';
import {createLabelPattern} from './createLabelPattern';

const PHONE = {width: 390, height: 844, scale: 3, fontScale: 1};

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({window: PHONE, screen: PHONE});
});

afterEach(() => {
  jest.clearAllTimers();
});

export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function createScenarioServices(scenario: Scenario = {}) {
  const services = createFakeServices(createStorageEntries(scenario));
  applyModes(services, getScenarioModes(scenario));
  return services;
}

/** Launches the real app over fake services and fake timers. */
export async function renderApp(
  scenario: Scenario = {},
  services = createScenarioServices(scenario),
) {
  await render(
    <App
      services={services}
      initialNavigationState={createNavigationState(scenario)}
    />,
  );
  await advanceTimers();
  return services;
}

/** Drops everything in memory, then launches over the same storage. */
export async function relaunchApp(
  services: FakeServices,
  scenario: Scenario = {},
) {
  await screen.unmount();
  await renderApp(scenario, services);
}

/** Finds a control by its whole label, or else by the label's first parts. */
export function getControl(role: string, name: string | RegExp) {
  return (
    screen.queryByRole(role, {name}) ??
    screen.getByRole(role, {name: createLabelPattern(name)})
  );
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(getControl(role, name));
  await advanceTimers();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function longPressButton(name: string | RegExp) {
  await userEvent.longPress(getControl('button', name));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function openDrawerScreen(name: string) {
  await userEvent.press(
    screen.getByRole('link', {name, includeHiddenElements: true}),
  );
  await advanceTimers();
}
