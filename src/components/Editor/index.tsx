import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours } from '../../constants/colours';
import { usePanelActions } from '../../context/PanelsContext';
import { canvasOf } from '../../core/panel/geometry';
import type { Item } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { useOverlay } from '../../hooks/useOverlay';
import type { ScreenProps } from '../../navigation/routes';
import { Canvas } from '../Canvas';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { PillButton } from '../common/PillButton';
import { PropertiesSheet } from '../Properties';
import { AddSheet } from './AddSheet';
import { EditorCanvas } from './EditorCanvas';
import { ItemsSheet } from './ItemsSheet';
import { LayoutOffer } from './LayoutOffer';
import { SettingsSheet } from './SettingsSheet';
import { Tools } from './Tools';
import { useEditor } from './useEditor';

/** From this width the tools fit in the header, and the canvas keeps its full size. */
const WIDE = 600;

interface Props {
  panel: Panel;
  onDone: () => void;
}

export function Editor({ panel: opened, onDone }: Props) {
  const editor = useEditor(opened);
  const { panel } = editor;
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { flush } = usePanelActions();
  const [sheet, open] = useOverlay();
  const [firstListRow, setFirstListRow] = useState(0);
  const wide = useWindowDimensions().width >= WIDE;

  const showProperties = (item: Item, isCopy = false) => {
    const current = editor.getPanel();
    const duplicate = (edited: Item) => {
      const copy = editor.duplicate(edited);
      if (copy) showProperties(copy, true);
    };
    editor.select(item.id);
    open((overlay) => (
      <PropertiesSheet
        {...overlay}
        panel={current}
        item={item}
        isCopy={isCopy}
        onSave={editor.saveProperties}
        onDuplicate={duplicate}
        onDelete={editor.remove}
      />
    ));
  };
  const showAdd = () =>
    editor.checkRoom() && open((overlay) => <AddSheet {...overlay} onAdd={editor.add} />);
  const showItems = () =>
    open((overlay) => (
      <ItemsSheet
        {...overlay}
        items={panel.items}
        firstRow={firstListRow}
        onLeave={setFirstListRow}
        onOpen={showProperties}
        onRaise={editor.bringToFront}
      />
    ));
  const showSettings = () =>
    open((overlay) => <SettingsSheet {...overlay} settings={panel} onSave={editor.configure} />);
  const tools = <Tools editor={editor} inHeader={wide} onAdd={showAdd} onItems={showItems} />;

  return (
    <Page
      title={panel.name}
      onBack={onDone}
      actions={
        <>
          <IconButton
            icon="code-braces"
            label="Arduino sketch"
            onPress={() => navigation.navigate('Sketch', { panelId: panel.id })}
          />
          <IconButton icon="cog-outline" label="Connection settings" onPress={showSettings} />
          {wide && tools}
          <PillButton
            label="Save"
            onPress={() => void flush().then((stored) => stored && onDone())}
          />
        </>
      }
    >
      <View style={styles.backdrop}>
        <Canvas size={canvasOf(panel)}>
          <EditorCanvas editor={editor} onOpen={showProperties} />
        </Canvas>
        {panel.items.length === 0 && (
          <View style={StyleSheet.absoluteFill}>
            <EmptyState
              onCard
              icon="shape-square-rounded-plus"
              title="Add your first item"
              hint="Tap Add to place one. Then drag it to move it, pull its corner to resize it, and tap it to set what it sends or shows."
            />
          </View>
        )}
      </View>
      <LayoutOffer editor={editor} />
      {!wide && tools}
      {sheet}
    </Page>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: colours.desk } });
