import { useDoubleTapGuard } from '../../context/DoubleTapContext';
import { usePanelActions, usePanelList } from '../../context/PanelsContext';
import { useServices } from '../../context/ServicesContext';
import { messageOf } from '../../core/errors';
import { copyPanel, emptyPanel, unusedName } from '../../core/panel/create';
import { exportPanel, readPanelFile, sharedPanelText } from '../../core/panel/file';
import type { Orientation, Panel } from '../../core/panel/schema';
import { enlargeTinyItems } from '../../core/panel/tinyItems';
import { isPanel, type StoredRecord, type UnreadableRecord } from '../../core/storage/PanelStore';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunArea } from '../../hooks/useRunArea';
import { useShare } from '../../hooks/useShare';
import { Dialog } from '../common/Dialog';
import { nameOf, tinyItemWarnings } from './describe';
import { ExamplesSheet } from './ExamplesSheet';
import { ImportPreview } from './ImportPreview';
import { NameDialog, NewDialog } from './NameDialog';

export interface ListNavigation {
  onOpen: (panelId: string) => void;
  onCreated: (panelId: string) => void;
  onSketch: (panelId: string) => void;
}

/** Gives every action of the list, and the dialog that one of them has opened. */
export function useListActions({ onOpen, onCreated, onSketch }: ListNavigation) {
  const { records } = usePanelList();
  const { save, remove } = usePanelActions();
  const { files, newId } = useServices();
  const [dialog, open] = useOverlay();
  const runArea = useRunArea();
  const share = useShare();
  const doubleTapGuard = useDoubleTapGuard();

  const names = records.map(nameOf);
  const freeName = (name: string) => unusedName(name, names);
  const copyOf = (panel: Panel) => copyPanel(panel, freeName(panel.name), newId);
  const tell = (title: string, message: string) =>
    open((overlay) => <Dialog {...overlay} title={title} message={message} dismissLabel="OK" />);

  const preview = (imported: Panel, warnings: string[] = []) => {
    const panel = { ...copyOf(imported), lastDeviceAddress: null };
    open((overlay) => (
      <ImportPreview {...overlay} panel={panel} warnings={warnings} onConfirm={save} />
    ));
  };

  const importFile = async () => {
    // The system's picker takes a moment to appear, and it refuses to open twice.
    doubleTapGuard.onContentChange();
    const file = await files.pick();
    if (!file) return;
    const parsed = await readPanelFile(file);
    if (!parsed.ok) return tell('File is not a valid interface', parsed.cause);
    const { panel, warnings } = parsed;
    preview(enlargeTinyItems(panel), [...warnings, ...tinyItemWarnings(panel)]);
  };

  const create = (name: string, orientation: Orientation) => {
    const panel = emptyPanel(newId(), freeName(name), orientation, runArea(orientation));
    save(panel);
    onCreated(panel.id);
  };

  const rename = (panel: Panel, name: string) => {
    if (name !== panel.name) save({ ...panel, name, updatedAt: new Date().toISOString() });
  };

  return {
    dialog,
    open: ({ id }: Panel) => onOpen(id),
    showSketch: ({ id }: Panel) => onSketch(id),
    create: () => open((overlay) => <NewDialog {...overlay} onCreate={create} />),
    importFile: () =>
      void importFile().catch((error: unknown) => tell('Couldn’t read the file', messageOf(error))),
    addExample: () => open((overlay) => <ExamplesSheet {...overlay} onPick={preview} />),
    duplicate: (panel: Panel) => save(copyOf(panel)),
    share: (record: StoredRecord) =>
      share(
        isPanel(record) ? exportPanel(record) : sharedPanelText(nameOf(record), record.text ?? ''),
      ),
    rename: (panel: Panel) =>
      open((overlay) => (
        <NameDialog
          {...overlay}
          title="Rename interface"
          name={panel.name}
          takenNames={names.filter((name) => name !== panel.name)}
          confirmLabel="Rename"
          onConfirm={(name) => rename(panel, name)}
        />
      )),
    remove: (record: StoredRecord) =>
      open((overlay) => (
        <Dialog
          {...overlay}
          title={`Delete “${nameOf(record)}”?`}
          message="This also deletes its items, and it can’t be undone. To keep a copy, export it first."
          action={{ label: 'Delete', destructive: true, run: () => remove(record.id) }}
        />
      )),
    explain: ({ cause, newer, text }: UnreadableRecord) => {
      const repair = text
        ? ' You can export it, repair it in a text editor and import it again.'
        : '';
      tell(
        'This interface can’t be opened',
        `${cause}. It is kept as it is.${newer ? ' Update the app to open it.' : repair}`,
      );
    },
  };
}

export type ListActions = ReturnType<typeof useListActions>;
