import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Whether the phone has an accelerometer. Nearly all do, so it is true until the answer comes. */
export function useTiltAvailable(): boolean {
  const { tilt } = useServices();
  const [available, setAvailable] = useState(true);
  useEffect(() => {
    tilt.isAvailable().then(setAvailable, () => setAvailable(false));
  }, [tilt]);
  return available;
}
