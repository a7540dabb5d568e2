import { colours } from '../../constants/colours';
import { isPanel, type StoredRecord } from '../../core/storage/PanelStore';
import { ListRow } from '../common/ListRow';
import { type MenuEntry, MoreMenu } from '../common/MoreMenu';
import { StatusChip } from '../common/StatusChip';
import { itemCount, lastEdited, nameOf } from './describe';
import { Thumbnail } from './Thumbnail';
import type { ListActions } from './useListActions';

interface Props {
  record: StoredRecord;
  actions: ListActions;
}

export function RecordCard({ record, actions }: Props) {
  const name = nameOf(record);
  const menu = (entries: MenuEntry[]) => (
    <MoreMenu label={`Menu for ${name}`} color={colours.muted} entries={entries} />
  );
  const share: MenuEntry = {
    title: 'Export',
    icon: 'tray-arrow-up',
    run: () => void actions.share(record),
  };
  const remove: MenuEntry = {
    title: 'Delete',
    icon: 'trash-can-outline',
    destructive: true,
    run: () => actions.remove(record),
  };

  if (!isPanel(record)) {
    const badge = record.newer ? (
      <StatusChip small tint="waiting" icon="update" text="Needs an update" />
    ) : (
      <StatusChip small tint="error" icon="alert-circle-outline" text="Damaged" />
    );
    return (
      <ListRow
        lead="file-alert-outline"
        title={name}
        wholeTitle
        detail={record.cause}
        badge={badge}
        onPress={() => actions.explain(record)}
      >
        {menu(record.text ? [share, remove] : [remove])}
      </ListRow>
    );
  }
  return (
    <ListRow
      lead={<Thumbnail panel={record} />}
      title={name}
      wholeTitle
      detail={`${itemCount(record)} · ${lastEdited(record)}`}
      onPress={() => actions.open(record)}
    >
      {menu([
        { title: 'Rename', icon: 'pencil-outline', run: () => actions.rename(record) },
        { title: 'Duplicate', icon: 'content-copy', run: () => actions.duplicate(record) },
        share,
        { title: 'Arduino sketch', icon: 'code-braces', run: () => actions.showSketch(record) },
        remove,
      ])}
    </ListRow>
  );
}
