import { type ComponentProps, useCallback, useState } from 'react';
import { ScrollView } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { readingText } from '../../core/protocol/trafficText';
import { usePolled } from '../../hooks/usePolled';
import { Suggestions } from './Suggestions';
import { TextField } from './TextField';

const REFRESH_MS = 1000;
const MAX_OFFERED = 30;

type Props = Omit<ComponentProps<typeof TextField>, 'footer'>;

function HeardIds({ field }: Pick<Props, 'field'>) {
  const { receiver } = useSession();
  // Each id keeps the value that it was first offered with, so that no chip moves under a finger.
  const [offered] = useState(() => new Map<string, number>());
  const read = useCallback(() => {
    receiver.heard.forEach((value, id) => offered.set(id, offered.get(id) ?? value));
    return [...offered].slice(0, MAX_OFFERED);
  }, [receiver, offered]);
  const suggestions = usePolled(read, REFRESH_MS).map(([id, value]) => ({
    text: `${id} ${readingText(value)}`,
    selected: id === field.value,
    onPress: () => field.set(id),
  }));
  if (suggestions.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <Suggestions label="Ids from the device" mono suggestions={suggestions} />
    </ScrollView>
  );
}

/** A field for a listen id, which offers the ids that the device has sent. */
export function ListenIdField(props: Props) {
  return <TextField {...props} footer={<HeardIds field={props.field} />} />;
}
