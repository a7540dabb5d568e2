import { itemColours } from '../../constants/colours';
import type { ItemType } from '../../core/panel/itemSchema';
import { button } from './button';
import type { ItemDefinition } from './definition';

/** One entry of the Add menu. */
export interface ItemTemplate extends Pick<
  ItemDefinition<ItemType>,
  'title' | 'summary' | 'icon' | 'defaults'
> {
  type: ItemType;
}

type ButtonProps = ReturnType<typeof button.defaults>['props'];

const buttonWith =
  (label: string, props: (serial: number) => Partial<ButtonProps>) => (serial: number) => {
    const plain = button.defaults(serial);
    return { ...plain, label, props: { ...plain.props, ...props(serial) } };
  };

/** Buttons that are already set to another mode. The Add menu lists them after the item types. */
export const READY_MADE: ItemTemplate[] = [
  {
    type: 'button',
    title: 'Switch',
    summary: 'Turns something on with one tap, and off with the next',
    icon: 'toggle-switch-outline',
    defaults: buttonWith('Switch', (serial) => ({
      mode: 'switch',
      pressMsg: `sw${serial} 1`,
      releaseMsg: `sw${serial} 0`,
      followDevice: true,
    })),
  },
  {
    type: 'button',
    title: 'Stop button',
    summary: 'Lets go of every control, then sends your stop message',
    icon: 'alert-octagon-outline',
    defaults: buttonWith('Stop', () => ({
      mode: 'stop',
      pressMsg: 'stop',
      releaseMsg: '',
      fillColor: itemColours.red,
    })),
  },
];
