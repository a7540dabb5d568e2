import { itemColours } from '../../../constants/colours';
import type { ItemDefinition } from '../definition';
import { ThumbnailDisc } from '../parts/thumbnails';
import { JoystickForm, JoystickMoreForm } from './JoystickForm';
import { JoystickView } from './JoystickView';

export const joystick: ItemDefinition<'joystick'> = {
  title: 'Joystick',
  summary: 'Sends two numbers at once, to steer and drive',
  icon: 'gamepad-circle-outline',
  defaults: (serial) => ({
    props: {
      sendIdX: `jx${serial}`,
      sendIdY: `jy${serial}`,
      min: -100,
      max: 100,
      autoCenter: true,
      color: itemColours.teal,
    },
  }),
  View: JoystickView,
  Form: JoystickForm,
  MoreForm: JoystickMoreForm,
  Thumbnail: (item) => (
    <>
      <ThumbnailDisc item={item} color={item.props.color} share={0.82} faint />
      <ThumbnailDisc item={item} color={item.props.color} share={0.36} />
    </>
  ),
};
