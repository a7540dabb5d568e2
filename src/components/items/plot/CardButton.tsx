import { type ComponentProps, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, tints } from '../../../constants/colours';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { Icon, type IconName } from '../../common/Icon';
import { CardTap } from './CardTap';

const ICON = 20;
const DISC = 32;

interface Props extends ComponentProps<typeof CardTap> {
  icon: IconName;
  /** Tinted, to draw the eye to a state that the user will want to leave. */
  marked?: boolean;
}

export function CardButton({ icon, marked, ...tap }: Props) {
  const scale = use(CanvasScaleContext);
  const disc = { width: DISC * scale, height: DISC * scale, borderRadius: (DISC * scale) / 2 };
  return (
    <CardTap {...tap}>
      <View style={[styles.disc, disc, marked && styles.marked]}>
        <Icon
          name={icon}
          size={ICON * scale}
          color={marked ? tints.waiting.color : colours.muted}
        />
      </View>
    </CardTap>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  marked: { backgroundColor: tints.waiting.backgroundColor },
});
