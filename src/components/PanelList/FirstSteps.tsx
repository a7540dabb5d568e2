import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { ListActions } from './useListActions';

export function FirstSteps({ actions }: { actions: ListActions }) {
  return (
    <EmptyState
      icon="gamepad-variant-outline"
      title="No interfaces yet"
      hint="An interface is your own control panel for a robot or sensor rig. Start a new one, or import one from a file."
    >
      <View style={styles.buttons}>
        <Button label="New" icon="plus" onPress={actions.create} />
        <Button
          label="Import"
          icon="file-import-outline"
          kind="second"
          onPress={actions.importFile}
        />
      </View>
      <Button label="Add an example" kind="quiet" onPress={actions.addExample} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
});
