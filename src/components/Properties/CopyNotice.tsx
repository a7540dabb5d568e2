import { StyleSheet, View } from 'react-native';

import { tints } from '../../constants/colours';
import { RADIUS, space } from '../../constants/layout';
import { freeIdsFor, withIds } from '../../core/panel/ids';
import type { Item } from '../../core/panel/itemSchema';
import { coversAny } from '../../core/panel/placement';
import type { Panel } from '../../core/panel/schema';
import type { Field } from '../../hooks/useDraft';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const listed = (ids: Iterable<string>) => [...ids].join(', ');

/** Tells the user that the form now shows a copy, and offers it ids of its own. */
export function CopyNotice({ item, panel }: { item: Field<Item>; panel: Panel }) {
  const copy = item.value;
  const others = panel.items.filter(({ id }) => id !== copy.id);
  const freeIds = freeIdsFor(copy, others);
  const shares = freeIds.size > 0;
  const tint = shares ? 'waiting' : 'good';
  const sentences = [
    shares &&
      `It still uses the same ${freeIds.size > 1 ? 'ids' : 'id'}: ${listed(freeIds.keys())}.`,
    coversAny(copy, others) && 'There was no free space, so it lies on top of the original.',
  ];
  return (
    <View style={[styles.box, { backgroundColor: tints[tint].backgroundColor }]}>
      <Notice
        tint={tint}
        icon="content-copy"
        lead="This is the copy."
        text={sentences.filter(Boolean).join(' ')}
      />
      {shares && (
        <Button
          label={`Use ${listed(freeIds.values())}`}
          onPress={() => item.set(withIds(copy, freeIds))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS },
  button: { alignSelf: 'flex-end', marginHorizontal: space.md, marginBottom: space.md },
});
