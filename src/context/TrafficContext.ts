import { createContext } from 'react';

export interface TrafficActions {
  showTraffic: () => void;
  findReadings: () => void;
}

/** Opens the sheets about what the device sends. It is null outside Run. */
export const TrafficContext = createContext<TrafficActions | null>(null);
