import { StyleSheet } from 'react-native';

import { space } from '../../constants/layout';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionRow(props: Props) {
  return <Button {...props} kind="quiet" style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: space.xs },
});
