import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';

const { UNDETERMINED, BEGAN, ACTIVE, END, CANCELLED } = State;

export const gestureOver = (element) =>
  element && (element.props.gesture ?? gestureOver(element.parent));

/** Puts a finger on `element`, with the events that gesture-handler's native side would send. */
export async function touch(element, { x = 0, y = 0 } = {}) {
  const { handlerTag } = gestureOver(element);
  let state = UNDETERMINED;
  const emit = (name, event) =>
    act(async () => {
      const still = { handlerTag, state, x, y, translationX: 0, translationY: 0 };
      DeviceEventEmitter.emit(name, { ...still, ...event });
    });
  const become = async (next) => {
    const oldState = state;
    state = next;
    if (next !== oldState) await emit('onGestureHandlerStateChange', { oldState });
  };
  await become(BEGAN);
  return {
    async moveTo(translationX, translationY) {
      await become(ACTIVE);
      const moved = { x: x + translationX, y: y + translationY, translationX, translationY };
      await emit('onGestureHandlerEvent', moved);
    },
    async lift() {
      await become(ACTIVE);
      await become(END);
    },
    cancel: () => become(CANCELLED),
  };
}

export const touchItem = (type, point?) =>
  touch(within(screen.getByTestId(`item-${type}`)).getByTestId('touch-area'), point);

export async function tap(name) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  if (gestureOver(button)) await (await touch(button)).lift();
  else await act(async () => fireEvent.press(button));
}
