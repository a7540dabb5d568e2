import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import type { EditorModel } from './useEditor';

interface Props {
  editor: EditorModel;
  /** In the header, in place of a bar under the canvas. */
  inHeader: boolean;
  onAdd: () => void;
  onItems: () => void;
}

export function Tools({ editor, inHeader, onAdd, onItems }: Props) {
  const color = inHeader ? colours.onDark : colours.text;
  return (
    <View style={[styles.row, !inHeader && styles.bar]}>
      <View style={styles.row}>
        <IconButton
          icon="undo"
          label="Undo"
          color={color}
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="redo"
          label="Redo"
          color={color}
          disabled={!editor.canRedo}
          onPress={editor.redo}
        />
        <IconButton
          icon="layers-outline"
          label="All items"
          color={color}
          disabled={editor.panel.items.length === 0}
          onPress={onItems}
        />
        <IconButton
          icon="screen-rotation"
          label={`Turn to ${editor.otherOrientation}`}
          color={color}
          onPress={editor.turn}
        />
      </View>
      {inHeader ? (
        <PillButton label="Add" look="outlined" onPress={onAdd} />
      ) : (
        <Button label="Add" icon="plus" onPress={onAdd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: {
    paddingVertical: 6,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.outline,
    backgroundColor: colours.page,
  },
});
