import { use } from 'react';

import { TrafficContext } from '../../context/TrafficContext';
import { useUnshownNumbers } from '../../hooks/useUnshownNumbers';
import { PillButton } from '../common/PillButton';

/** The Find readings button, shown on Run while numbers arrive that no item shows. */
export function FindReadingsOffer() {
  const actions = use(TrafficContext);
  const unshown = useUnshownNumbers();
  if (!actions || unshown === 'none') return null;
  return <PillButton look="solid" label="Find readings" onPress={actions.findReadings} />;
}
