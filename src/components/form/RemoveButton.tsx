import { colours } from '../../constants/colours';
import { useDoubleTapGuard } from '../../context/DoubleTapContext';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Removes a row. The next row moves under the finger, so a double tap must not remove that too. */
export function RemoveButton({ onPress, ...button }: Props) {
  const guard = useDoubleTapGuard();
  const remove = () => {
    guard.onContentChange();
    onPress();
  };
  return <IconButton {...button} color={colours.danger} onPress={remove} />;
}
