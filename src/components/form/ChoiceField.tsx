import { StyleSheet, Text, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { Icon, type IconName } from '../common/Icon';
import { type Binding, Row, type RowProps } from './Row';

interface Props<Value> extends RowProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  field: Binding<Value>;
}

/** A row of segments, one of which is chosen. */
export function Choice<Value>({ label, options, field }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === field.value;
        const color = chosen ? colours.onDark : colours.text;
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-checked={chosen}
            borderless
            onPress={() => field.set(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <View style={styles.content}>
              {option.icon && <Icon name={option.icon} size={20} color={color} />}
              <Text style={[styles.word, { color }]}>{option.label}</Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

export function ChoiceField<Value>(props: Props<Value>) {
  return (
    <Row label={props.label} hint={props.hint} footer={props.footer} stacked>
      <Choice {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.field,
  },
  segment: { flexGrow: 1, borderRadius: 8 },
  chosen: { backgroundColor: colours.action },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  word: { fontSize: 14, fontWeight: '500' },
});
