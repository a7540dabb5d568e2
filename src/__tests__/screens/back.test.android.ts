import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { drive, pass, startApp } from '../support/app';
import { itemLike, panelWith } from '../support/everyItem';
import { tap, touchItem } from '../support/touches';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

it('closes an open menu on Back, and only then leaves the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await startApp();
  await tap('More');
  expect(screen.getByText('About')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('About')).toBeNull();
  expect(exit).not.toHaveBeenCalled();
  await pressBack();
  expect(exit).toHaveBeenCalled();
});

it('only lets go on a Back that began on a control, and leaves Run on the next', async () => {
  const { link, wire } = await drive(panelWith([itemLike('button')]));
  await (await touchItem('button')).cancel();
  await pass(800);
  await pressBack();
  await pass(100);
  expect([wire(), link.connected]).toEqual([['F\n', 'S\n'], true]);
  await pressBack();
  await pass(100);
  expect(link.connected).toBe(false);
});

it('sends the stop inside the system’s Back, before the list renders', async () => {
  const { wire } = await drive(panelWith([itemLike('button')]));
  await touchItem('button');
  await act(async () => {
    DeviceEventEmitter.emit('hardwareBackPress');
    expect(wire()).toEqual(['F\n', 'S\n']);
  });
});
