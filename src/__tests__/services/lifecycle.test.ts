import { setAppState, setFocus } from './doubles/appState';

import { Platform } from 'react-native';

import { lifecycle } from '../../services/lifecycle';

let heard;
let unsubscribe;

beforeEach(() => {
  setAppState('active');
  heard = [];
  unsubscribe = lifecycle.onFrontChange((inFront) => heard.push(inFront));
});

afterEach(() => unsubscribe());

test('reports the background and the return, inside the event', () => {
  setAppState('background');
  expect(heard).toEqual([false]);
  setAppState('active');
  expect(heard).toEqual([false, true]);
});

test('reports the notification shade', () => {
  if (Platform.OS === 'android') [false, true].forEach(setFocus);
  else ['inactive', 'active'].forEach(setAppState);
  expect(heard).toEqual([false, true]);
});

test('focus alone does not bring a paused app to the front', () => {
  setAppState('background');
  setFocus(true);
  expect(heard.at(-1)).toBe(false);
});

test('reports nothing once unsubscribed', () => {
  unsubscribe();
  setAppState('background');
  [false, true].forEach(setFocus);
  expect(heard).toEqual([]);
});
