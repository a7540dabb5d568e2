import { use } from 'react';

import { TrafficContext } from '../../context/TrafficContext';
import { useUnshownNumbers } from '../../hooks/useUnshownNumbers';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EmptyInterface({ onEdit }: { onEdit: () => void }) {
  const traffic = use(TrafficContext);
  if (useUnshownNumbers() !== 'none' && traffic) {
    return (
      <EmptyState
        icon="chart-line"
        title="Numbers are arriving"
        hint="The app can plot what your sketch already prints."
      >
        <Button label="Find readings" icon="magnify" onPress={traffic.findReadings} />
        <Button kind="quiet" label="Add items" icon="plus" onPress={onEdit} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="view-dashboard-outline"
      title="Nothing to drive yet"
      hint="Add buttons, sliders, a joystick or a plot. If your sketch prints readings, the app offers to plot them when they arrive."
    >
      <Button label="Add items" icon="plus" onPress={onEdit} />
    </EmptyState>
  );
}
