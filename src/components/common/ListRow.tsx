import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours } from '../../constants/colours';
import { card, RADIUS, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useGuardedPress } from '../../hooks/doubleTap';
import { Icon, type IconName } from './Icon';

interface Props {
  title: string;
  /** Shows the whole title. Otherwise it is cut off after two lines. */
  wholeTitle?: boolean;
  detail: string;
  /** An icon's name, or a picture to take its place. */
  lead: IconName | ReactElement;
  /** Shown under the detail. */
  badge?: ReactNode;
  onPress: () => void;
}

/** A card that opens something. Its children are buttons of their own, at its end. */
export function ListRow({
  title,
  wholeTitle,
  detail,
  lead,
  badge,
  onPress,
  children,
}: PropsWithChildren<Props>) {
  const press = useGuardedPress(title, onPress);
  return (
    <View style={styles.card}>
      <TouchableRipple role="button" borderless onPress={press} style={styles.target}>
        <View style={[styles.content, children !== undefined && styles.besideButtons]}>
          {typeof lead === 'string' ? (
            <View style={styles.disc}>
              <Icon name={lead} color={colours.action} />
            </View>
          ) : (
            lead
          )}
          <View style={styles.words}>
            <Text numberOfLines={wholeTitle ? undefined : 2} style={typography.heading}>
              {title}
            </Text>
            <Text style={typography.caption}>{detail}</Text>
            {badge !== undefined && <View style={styles.badge}>{badge}</View>}
          </View>
        </View>
      </TouchableRipple>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, borderRadius: RADIUS },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  besideButtons: { paddingRight: space.xs },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colours.actionTint,
  },
  words: { flex: 1, gap: 2 },
  badge: { flexDirection: 'row', marginTop: 2 },
});
