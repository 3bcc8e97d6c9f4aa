import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';

import {App} from '@/app/App';

import {
  applyModes,
  getModeControls,
  type ModeControl,
} from '../fakes/ModeControl';
import {createNavigationState, getScenarioModes} from '../scenarios/Scenario';
import {SCENARIOS} from '../scenarios/scenarios';
import {createBrowserServices} from './createBrowserServices';
import {Workbench} from './Workbench';

declare global {
  interface Window {
    modeControls?: Record<string, ModeControl>;
  }
}

const MIN_WORKBENCH_WIDTH = 800;

// BottomSheetTextInput calls this, and react-native-web does not define it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

const root = createRoot(document.getElementById('root')!);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  // ?scenario=trip-map opens a scenario; ?billing=slow sets a fake's mode.
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const scenario = query.scenario ? SCENARIOS[query.scenario]() : undefined;
  const services = createBrowserServices(scenario);
  applyModes(services, {...getScenarioModes(scenario ?? {}), ...query});
  window.modeControls = getModeControls(services);
  root.render(
    <App
      services={services}
      initialNavigationState={scenario && createNavigationState(scenario)}
    />,
  );
}
