import { act, fireEvent, screen } from '@testing-library/react-native';

import { openRun, pass } from '../support/app';
import { everyItem } from '../support/everyItem';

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
