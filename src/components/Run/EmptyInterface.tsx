import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EmptyInterface({ onEdit }: { onEdit: () => void }) {
  return (
    <EmptyState
      icon="view-dashboard-outline"
      title="Nothing to drive yet"
      hint="Add buttons, sliders, a joystick or a plot to this interface."
    >
      <Button label="Add items" icon="plus" onPress={onEdit} />
    </EmptyState>
  );
}
