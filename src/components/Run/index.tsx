import { memo } from 'react';

import { canvasOf } from '../../core/panel/geometry';
import type { Panel } from '../../core/panel/schema';
import { backToFront } from '../../core/panel/stacking';
import { Canvas } from '../Canvas';
import { CanvasItem } from '../Canvas/CanvasItem';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { ConnectButton } from './ConnectButton';
import { ConnectionNotice } from './ConnectionNotice';
import { EmptyInterface } from './EmptyInterface';
import { RunTitle } from './RunTitle';
import { TiltToggle } from './TiltToggle';
import { TurnHint } from './TurnHint';

interface Props {
  panel: Panel;
  /** The Editor is over it, showing the same items. */
  editing: boolean;
  onBack: () => void;
  onEdit: () => void;
  onPickDevice: () => void;
}

const Items = memo(function Items({ items }: Pick<Panel, 'items'>) {
  return backToFront(items).map((item) => <CanvasItem key={item.id} item={item} mode="run" />);
});

export function Run({ panel, editing, onBack, onEdit, onPickDevice }: Props) {
  const tilts = panel.items.filter((item) => item.type === 'tilt');
  return (
    <Page
      onBack={onBack}
      title={<RunTitle name={panel.name} onPickDevice={onPickDevice} />}
      actions={
        <>
          {tilts.length > 0 && <TiltToggle items={tilts} />}
          <IconButton icon="pencil-outline" label="Edit" onPress={onEdit} />
          <ConnectButton crowded={tilts.length > 0} onPickDevice={onPickDevice} />
        </>
      }
    >
      <ConnectionNotice />
      {panel.items.length > 0 ? (
        <>
          <TurnHint canvas={canvasOf(panel)} />
          <Canvas size={canvasOf(panel)}>{!editing && <Items items={panel.items} />}</Canvas>
        </>
      ) : (
        <EmptyInterface onEdit={onEdit} />
      )}
    </Page>
  );
}
