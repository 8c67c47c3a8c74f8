import { useState } from 'react';
import { SAMPLE_SETS } from '../samples/sampleSets';
import { isSwitchOn, setParameter, SWITCH_LABELS, type SwitchName } from '../switches';

const DEVICES = [
  { name: 'Phone', width: 390, height: 844 },
  { name: 'Small phone', width: 360, height: 640 },
  { name: 'Landscape', width: 844, height: 390 },
  { name: 'Tablet', width: 820, height: 1180 },
] as const;

function addSamples(name: string): void {
  setParameter('samples', name);
  window.location.reload();
}

function eraseData(): void {
  setParameter('erase', '1');
  window.location.reload();
}

export function PhoneFrame() {
  const [device, setDevice] = useState<(typeof DEVICES)[number]>(DEVICES[0]);
  return (
    <main className="frame">
      <iframe
        title="Sightcone"
        src={window.location.pathname}
        width={device.width}
        height={device.height}
      />
      <aside>
        <h1>Sightcone preview</h1>
        <p>Drag to pan a plan and scroll to zoom. This panel is not part of the app.</p>

        <h2>Screen</h2>
        {DEVICES.map((entry) => (
          <label key={entry.name}>
            <input type="radio" checked={entry === device} onChange={() => setDevice(entry)} />
            {entry.name}
          </label>
        ))}

        <h2>Failures</h2>
        {(Object.keys(SWITCH_LABELS) as SwitchName[]).map((name) => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={isSwitchOn(name)}
              onChange={(event) => setParameter(name, event.target.checked ? '1' : null)}
            />
            {SWITCH_LABELS[name]}
          </label>
        ))}

        <h2>Data</h2>
        {Object.entries(SAMPLE_SETS)
          .filter(([, { label }]) => label)
          .map(([name, { label }]) => (
            <button key={name} onClick={() => addSamples(name)}>
              {label}
            </button>
          ))}
        <button onClick={eraseData}>Erase preview data</button>
      </aside>
    </main>
  );
}
