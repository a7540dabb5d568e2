import { launches } from '../launches';
import { standIns } from '../standIns';
import { Card } from './Card';
import { useLive } from './useLive';

const { bluetooth, lifecycle, link } = standIns;

const SWITCHES = [
  {
    name: 'Module power',
    get: () => link.connectMode === 'accept',
    set(on: boolean) {
      link.connectMode = on ? 'accept' : 'refuse';
      if (!on) link.drop();
    },
  },
  {
    name: 'Permission',
    get: () => bluetooth.permission !== 'denied',
    set(on: boolean) {
      bluetooth.permission = on ? 'granted' : 'denied';
      if (!on) link.drop();
      // On a phone, the app learns of a changed setting by coming back to the front.
      lifecycle.set(true);
    },
  },
  {
    name: 'Bluetooth',
    get: () => bluetooth.enabled,
    set(on: boolean) {
      bluetooth.enabled = on;
      lifecycle.set(true);
    },
  },
  {
    name: 'Restart as iOS',
    get: () => !bluetooth.supported,
    set(on: boolean) {
      bluetooth.supported = !on;
      link.drop();
      launches.set(launches.get() + 1);
    },
  },
];

export function SwitchesCard() {
  const positions = useLive(() => SWITCHES.map(({ get }) => get()));

  return (
    <Card title="Switches">
      {SWITCHES.map((entry, index) => (
        <label key={entry.name} className="switch">
          {entry.name}
          <input
            type="checkbox"
            role="switch"
            checked={positions[index]}
            onChange={({ target }) => entry.set(target.checked)}
          />
        </label>
      ))}
    </Card>
  );
}
