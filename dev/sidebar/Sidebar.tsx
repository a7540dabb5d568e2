import { standIns } from '../standIns';
import { AngleCard } from './AngleCard';
import './sidebar.css';
import { GreenhouseCard } from './GreenhouseCard';
import { SwitchesCard } from './SwitchesCard';
import { edits, useLive } from './useLive';
import { WireCard } from './WireCard';
import { YardCard } from './YardCard';

const { rover } = standIns;

export function Sidebar() {
  const inYard = useLive(() => {
    rover.catchUp();
    return rover.playing === rover.vehicle;
  });

  return (
    <aside className="sidebar" aria-label="Sidebar" onChange={() => edits.emit()}>
      <div className="bezel" />
      {inYard ? <YardCard /> : <GreenhouseCard />}
      <div className="controls">
        <AngleCard />
        <WireCard />
        <SwitchesCard />
      </div>
    </aside>
  );
}
