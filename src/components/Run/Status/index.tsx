import { StyleSheet, View } from 'react-native';

import { tints } from '../../../constants/colours';
import { space, STATUS_HEIGHT } from '../../../constants/layout';
import { useSession } from '../../../context/SessionContext';
import { RETRY_DELAYS_MS } from '../../../core/connection/Connection';
import type { Item } from '../../../core/panel/itemSchema';
import { useConnection } from '../../../hooks/useConnection';
import { useUnconfirmed } from '../../../hooks/useControl';
import { useOverlay } from '../../../hooks/useOverlay';
import { useSaveFailure } from '../../../hooks/useSaveFailure';
import { Dialog } from '../../common/Dialog';
import { Icon } from '../../common/Icon';
import { UnconfirmedBadge } from '../../items/parts/ControlMarks';
import { StatusMessage } from './StatusMessage';
import { UnconfirmedDialog } from './UnconfirmedDialog';

interface MessageProps {
  open: ReturnType<typeof useOverlay>[1];
}

/** Why the link is down, and which retry is next. */
function LinkMessage({ open }: MessageProps) {
  const { reason, retry } = useConnection();
  if (reason === null) return null;
  const tint = retry === null ? 'error' : 'waiting';
  const icon = retry === null ? 'alert-circle-outline' : 'refresh';
  return (
    <StatusMessage
      tint={tint}
      icon={<Icon name={icon} size={18} color={tints[tint].color} />}
      lead={retry === null ? undefined : `Retry ${retry} of ${RETRY_DELAYS_MS.length}.`}
      text={reason}
      onPress={() =>
        open((overlay) => (
          <Dialog {...overlay} title="No connection" message={reason} dismissLabel="Close" />
        ))
      }
    />
  );
}

function SaveMessage({ open }: MessageProps) {
  const failure = useSaveFailure();
  if (failure === null) return null;
  const { title, text, actions } = failure;
  const showDetails = () =>
    open((overlay) => (
      <Dialog
        {...overlay}
        title={title}
        message={text}
        dismissLabel="Close"
        action={actions.at(-1)}
        secondAction={actions.at(-2)}
      />
    ));
  const icon = <Icon name="content-save-alert-outline" size={18} color={tints.error.color} />;
  return <StatusMessage tint="error" icon={icon} lead={title} onPress={showDetails} />;
}

/** It opens a dialog and sends nothing itself, because a thumb that misses a control can land on it. */
function UnconfirmedMessage({ items, open }: MessageProps & { items: Item[] }) {
  const count = useUnconfirmed().length;
  if (count === 0) return null;
  return (
    <StatusMessage
      tint="waiting"
      icon={<UnconfirmedBadge />}
      text={count === 1 ? '1 control is unconfirmed.' : `${count} controls are unconfirmed.`}
      action="Send values…"
      onPress={() => open((overlay) => <UnconfirmedDialog {...overlay} items={items} />)}
    />
  );
}

/** Run's notices. Their space is always kept free, so that no notice moves or covers a control. */
export function StatusLine({ items, inHeader }: { items: Item[]; inHeader: boolean }) {
  const session = useSession();
  const [dialog, openDialog] = useOverlay();
  const open: MessageProps['open'] = (render) => session.leaveRun(() => openDialog(render));
  return (
    <View testID="run-status" aria-live="polite" style={[styles.line, inHeader && styles.inHeader]}>
      <SaveMessage open={open} />
      <LinkMessage open={open} />
      <UnconfirmedMessage items={items} open={open} />
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: STATUS_HEIGHT, flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  inHeader: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 0 },
});
