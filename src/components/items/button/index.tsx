import { Rect } from 'react-native-svg';

import { itemColours } from '../../../constants/colours';
import { RADIUS } from '../../../constants/layout';
import type { ItemDefinition } from '../definition';
import { ButtonForm, ButtonMoreForm } from './ButtonForm';
import { ButtonView } from './ButtonView';

export const button: ItemDefinition<'button'> = {
  title: 'Button',
  summary: 'Sends one message when pressed, another when let go',
  icon: 'gesture-tap-button',
  defaults: (serial) => ({
    labelColor: itemColours.white,
    textSize: 18,
    props: {
      pressMsg: `b${serial} 1`,
      releaseMsg: `b${serial} 0`,
      repeatMs: null,
      fillColor: itemColours.teal,
    },
  }),
  View: ButtonView,
  Form: ButtonForm,
  MoreForm: ButtonMoreForm,
  Thumbnail: ({ w, h, props }) => <Rect width={w} height={h} rx={RADIUS} fill={props.fillColor} />,
};
