import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon, type IconName } from '../common/Icon';

interface Props {
  icon: IconName;
  title: string;
}

/** A white card in which each child is a row. */
export function Group({ children }: PropsWithChildren) {
  return (
    <View style={styles.group}>
      {Children.map(
        children,
        (row, index) => row !== null && <View style={index > 0 && styles.divided}>{row}</View>,
      )}
    </View>
  );
}

/** An icon heading over a group of rows. */
export function Section({ icon, title, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} size={22} />
        <Text role="heading" style={typography.heading}>
          {title}
        </Text>
      </View>
      <Group>{children}</Group>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  group: { ...card, paddingHorizontal: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colours.divider },
});
