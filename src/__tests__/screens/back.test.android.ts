import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { startApp } from '../support/app';
import { tap } from '../support/touches';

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
