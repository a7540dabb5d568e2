import './doubles/database';
import './doubles/expoModules';

import { registerRootComponent } from 'expo';

import '../../../index';
import { BluetoothLink } from '../../services/link/BluetoothLink';

jest.mock('../../../App', () => 'App');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('the entry hands App one set of real services', () => {
  const [[Root]] = registerRootComponent.mock.calls;
  const { type, props } = Root();
  expect(type).toBe('App');
  expect(props.services.link).toBeInstanceOf(BluetoothLink);
  expect(Root().props.services).toBe(props.services);

  const { newId } = props.services;
  expect(newId()).toMatch(/^[\da-f-]{36}$/);
  expect(newId()).not.toBe(newId());
});
