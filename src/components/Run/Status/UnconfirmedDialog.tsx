import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../../constants/colours';
import { space } from '../../../constants/layout';
import { typography } from '../../../constants/typography';
import { useSession } from '../../../context/SessionContext';
import { type Control, startValuesOf, SWITCH_ON } from '../../../core/controls/Control';
import type { Item } from '../../../core/panel/itemSchema';
import { useControlState, useUnconfirmed } from '../../../hooks/useControl';
import type { OverlayProps } from '../../../hooks/useOverlay';
import { Dialog } from '../../common/Dialog';
import { definitionOf } from '../../items/registry';

function describe({ kind }: Control, values: string[]): string {
  if (kind === 'values') return values.join(', ');
  return values[0] === SWITCH_ON ? 'On' : 'Off';
}

function Row({ cells, heading }: { cells: string[]; heading?: boolean }) {
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          style={[
            heading ? typography.caption : styles.cell,
            index === 0 ? styles.name : styles.value,
          ]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function ControlRow({ item, control }: { item: Item; control: Control }) {
  const { values, otherLines } = useControlState(item.id, (state) => state);
  const name = item.label.trim().replace(/\s+/g, ' ') || definitionOf(item.type).title;
  const shown = otherLines.join(', ') || describe(control, values);
  return <Row cells={[name, shown, describe(control, startValuesOf(control))]} />;
}

/** Lists the unconfirmed controls, and sends what they show or their start values. */
export function UnconfirmedDialog({ items, ...overlay }: OverlayProps & { items: Item[] }) {
  const { controls } = useSession();
  const unconfirmed = useUnconfirmed();
  const itemIds = unconfirmed.map(({ itemId }) => itemId);
  const disabled = itemIds.length === 0;
  return (
    <Dialog
      {...overlay}
      title="Unconfirmed values"
      dismissLabel="Not now"
      action={{
        label: 'Send these values',
        disabled,
        run: () => controls.sendShownValues(itemIds),
      }}
      secondAction={{
        label: 'Send start values',
        disabled,
        run: () => controls.sendStartValues(itemIds),
      }}
    >
      <View>
        <Row heading cells={['Control', 'Shows', 'Start']} />
        {items.map((item) => {
          const control = unconfirmed.find(({ itemId }) => itemId === item.id);
          return control && <ControlRow key={item.id} item={item} control={control} />;
        })}
      </View>
      <Text style={typography.hint}>
        The device may have restarted, so it may not hold what these controls show.
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  cell: { ...typography.hint, color: colours.text },
  name: { flex: 3 },
  value: { ...typography.figures, flex: 2, textAlign: 'right' },
});
