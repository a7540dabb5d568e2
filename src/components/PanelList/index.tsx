import { usePanelActions, usePanelList } from '../../context/PanelsContext';
import { isLoaded } from '../../reducers/panelListReducer';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Loading } from '../common/Loading';
import { type MenuEntry, MoreMenu } from '../common/MoreMenu';
import { Page } from '../common/Page';
import { FirstSteps } from './FirstSteps';
import { Records } from './Records';
import { type ListNavigation, useListActions } from './useListActions';

interface Props extends ListNavigation {
  onAbout: () => void;
}

export function PanelList({ onAbout, ...navigation }: Props) {
  const list = usePanelList();
  const { loading, loadError, records } = list;
  const { load } = usePanelActions();
  const actions = useListActions(navigation);
  const ready = isLoaded(list);
  const example: MenuEntry = {
    title: 'Add an example',
    icon: 'robot-outline',
    run: actions.addExample,
  };
  const about: MenuEntry = { title: 'About', icon: 'information-outline', run: onAbout };

  return (
    <Page
      title="Tillerpad"
      actions={
        <>
          {records.length > 0 && (
            <IconButton icon="file-import-outline" label="Import" onPress={actions.importFile} />
          )}
          <MoreMenu label="More" entries={ready ? [example, about] : [about]} />
        </>
      }
    >
      {loading && <Loading label="Loading your interfaces" />}
      {loadError !== null && (
        <EmptyState
          icon="database-alert-outline"
          title="Couldn’t read your interfaces"
          hint={`Nothing has been changed. ${loadError}`}
        >
          <Button label="Try again" onPress={load} />
        </EmptyState>
      )}
      {ready &&
        (records.length > 0 ? (
          <Records records={records} actions={actions} />
        ) : (
          <FirstSteps actions={actions} />
        ))}
      {actions.dialog}
    </Page>
  );
}
