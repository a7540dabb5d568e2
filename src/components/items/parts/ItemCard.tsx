import { type ComponentProps, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { card, RADIUS } from '../../../constants/layout';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';

export const useCardCorners = () => ({ borderRadius: RADIUS * use(CanvasScaleContext) });

/** The white card that fills an item's box. */
export function ItemCard({ style, ...view }: ComponentProps<typeof View>) {
  return <View {...view} style={[styles.card, useCardCorners(), style]} />;
}

const styles = StyleSheet.create({ card: { ...card, flex: 1 } });
