import {useState, type ReactElement} from 'react';

import type {ModeControl} from '../fakes/ModeControl';
import {SCENARIOS} from '../scenarios/scenarios';

/** Shows the app in a phone-sized frame, with development controls beside it. */
export function Workbench(): ReactElement {
  const [modeControls, setModeControls] = useState<Record<string, ModeControl>>(
    {},
  );
  const scenarioName =
    new URLSearchParams(location.search).get('scenario') ?? '';
  const [steps] = useState(() => SCENARIOS[scenarioName]?.().steps ?? []);

  return (
    <main className="workbench">
      <iframe
        title="Aisleway"
        src={`index.html${location.search}`}
        onLoad={event =>
          setModeControls(event.currentTarget.contentWindow?.modeControls ?? {})
        }
      />
      <aside>
        <h1>Aisleway preview</h1>
        <label>
          Scenario
          <select
            value={scenarioName}
            onChange={event =>
              location.assign(`/?scenario=${event.target.value}`)
            }>
            <option value="">My own data</option>
            {Object.keys(SCENARIOS).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {steps.length > 0 && (
          <p>
            Then:{' '}
            {steps
              .map(step => Object.entries(step).flat().join(' '))
              .join('; ')}
          </p>
        )}
        <h2>Fake services</h2>
        {Object.entries(modeControls).map(([name, control]) => (
          <label key={name}>
            {name}
            <select
              defaultValue={control.get()}
              onChange={event => control.set(event.target.value)}>
              {control.options.map(option => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
      </aside>
    </main>
  );
}
