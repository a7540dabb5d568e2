import { standIns } from '../standIns';
import { AngleCard } from './AngleCard';
import './sidebar.css';
import { GreenhouseCard } from './GreenhouseCard';
import { MotorCard } from './MotorCard';
import { SwitchesCard } from './SwitchesCard';
import { edits, useLive } from './useLive';
import { WeatherCard } from './WeatherCard';
import { WireCard } from './WireCard';
import { YardCard } from './YardCard';

const { rover, weatherStation } = standIns;
const SCENES = {
  yard: YardCard,
  greenhouse: GreenhouseCard,
  motor: MotorCard,
  weather: WeatherCard,
};

export function Sidebar() {
  const scene = useLive((): keyof typeof SCENES => {
    if (weatherStation.connected) return 'weather';
    rover.catchUp();
    if (rover.active === rover.motor) return 'motor';
    return rover.active === rover.vehicle ? 'yard' : 'greenhouse';
  });
  const Scene = SCENES[scene];

  return (
    <aside className="sidebar" aria-label="Sidebar" onChange={() => edits.emit()}>
      <div className="bezel" />
      <Scene />
      <div className="controls">
        <AngleCard />
        <WireCard />
        <SwitchesCard />
      </div>
    </aside>
  );
}
