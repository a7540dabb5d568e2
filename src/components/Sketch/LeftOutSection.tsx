import { groups } from 'd3-array';
import { StyleSheet, Text } from 'react-native';

import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { ioOf } from '../../core/panel/itemIo';
import type { LeftOut } from '../../core/sketch/contents';
import { Section } from '../form';
import { Row } from '../form/Row';
import { itemNames } from './itemNames';

export function LeftOutSection({ leftOut }: { leftOut: LeftOut[] }) {
  return (
    <Section icon="playlist-remove" title="Left out">
      {groups(leftOut, ({ reason }) => reason).map(([reason, entries]) => (
        <Row key={reason} label={itemNames(entries.map(({ item }) => item))} hint={reason} />
      ))}
      {leftOut.some(({ item }) => ioOf(item).sends) && (
        <Text style={styles.note}>
          This sketch can mistake what these items send for other messages. Change or delete them
          first.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ note: { ...typography.hint, paddingVertical: space.md } });
