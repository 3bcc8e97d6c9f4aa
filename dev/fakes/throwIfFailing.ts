import type {ModeControl} from './ModeControl';

export function throwIfFailing(serviceName: string, mode: ModeControl): void {
  if (mode.get() === 'failing') {
    throw new Error(`Fake ${serviceName} is in mode "failing".`);
  }
}
