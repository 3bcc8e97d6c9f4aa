import {createStore} from 'zustand';

/** How long a fake takes to answer in its `slow` mode. */
export const SLOW_RESPONSE_MS = 20_000;

/** Selects how a fake behaves. Tests, scenarios and the preview all set it. */
export interface ModeControl<Mode extends string = string> {
  options: readonly Mode[];
  get(): Mode;
  set(mode: Mode): void;
  subscribe(listener: () => void): () => void;
}

/** The first of `options` is the initial mode. */
export function createModeControl<const Mode extends string>(
  options: readonly Mode[],
): ModeControl<Mode> {
  const store = createStore<Mode>(() => options[0]);
  return {
    options,
    get: store.getState,
    set: mode => store.setState(mode),
    subscribe: store.subscribe,
  };
}

/** Returns the control of each service that has one, by service name. */
export function getModeControls(services: object): Record<string, ModeControl> {
  return Object.fromEntries(
    Object.entries(services)
      .filter(([, service]) => service.mode)
      .map(([name, service]) => [name, service.mode]),
  );
}

export function applyModes(
  services: object,
  modes: Record<string, string | undefined> = {},
): void {
  for (const [name, control] of Object.entries(getModeControls(services))) {
    control.set(modes[name] ?? control.get());
  }
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
