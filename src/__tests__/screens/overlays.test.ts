import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import { openRun, pass, startApp } from '../support/app';
import { everyItem } from '../support/everyItem';
import { tap } from '../support/touches';

it('opens a sheet whose button is tapped twice before the next render', async () => {
  await openRun(everyItem);
  const chip = screen.getByRole('button', { name: 'Link status' });
  await act(async () => {
    fireEvent(chip, 'accessibilityAction');
    fireEvent(chip, 'accessibilityAction');
  });
  await pass(500);
  expect(screen.getByText('Bytes in')).toBeOnTheScreen();
});

it('keeps a dialog in one native view as it arrives, so that its field keeps the keyboard', async () => {
  await startApp();
  await tap('New');
  const view = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  expect(view).toHaveProp('collapsable', false);
});
