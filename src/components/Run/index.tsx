import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExactValueContext } from '../../context/ExactValueContext';
import { canvasOf } from '../../core/panel/geometry';
import type { Panel } from '../../core/panel/schema';
import { statusFitsHeader } from '../../hooks/useRunArea';
import { useSystemBack } from '../../hooks/useSystemBack';
import { Canvas } from '../Canvas';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { ConnectButton } from './ConnectButton';
import { EmptyInterface } from './EmptyInterface';
import { ExactValue } from './ExactValue';
import { Items } from './Items';
import { RunTitle } from './RunTitle';
import { StatusLine } from './Status';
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

export function Run({ panel, editing, onBack, onEdit, onPickDevice }: Props) {
  const tilts = panel.items.filter((item) => item.type === 'tilt');
  const { width, height } = useWindowDimensions();
  const inHeader = statusFitsHeader({ w: width, h: height });
  const status = <StatusLine items={panel.items} inHeader={inHeader} />;

  // The items are removed only after the Editor's first frame, so that the Editor opens sooner.
  const covered = useDeferredValue(editing) && editing;

  const [exactId, setExactId] = useState<string | null>(null);
  if (editing && exactId !== null) setExactId(null);
  const exact = panel.items.find(({ id }) => id === exactId);
  const closeExact = useCallback(() => setExactId(null), []);
  useSystemBack(exact ? closeExact : onBack);

  return (
    <Page
      ownNotices
      onBack={onBack}
      title={
        <>
          <RunTitle name={panel.name} onPickDevice={onPickDevice} />
          {inHeader && status}
        </>
      }
      actions={
        <>
          {tilts.length > 0 && <TiltToggle items={tilts} />}
          <IconButton icon="pencil-outline" label="Edit" onPress={onEdit} />
          <ConnectButton crowded={tilts.length > 0} onPickDevice={onPickDevice} />
        </>
      }
    >
      <View style={styles.area}>
        {panel.items.length > 0 ? (
          <ExactValueContext value={setExactId}>
            <TurnHint canvas={canvasOf(panel)} />
            <Canvas size={canvasOf(panel)}>{!covered && <Items items={panel.items} />}</Canvas>
          </ExactValueContext>
        ) : (
          <EmptyInterface onEdit={onEdit} />
        )}
        {exact?.type === 'slider' && (
          <ExactValue panel={panel} slider={exact} onClose={closeExact} />
        )}
      </View>
      {!inHeader && status}
    </Page>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
