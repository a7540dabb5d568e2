import { act, fireEvent, screen } from '@testing-library/react-native';

import project from '../../../package.json';
import { startApp } from '../support/app';
import { tap } from '../support/touches';

it('shows the version of package.json', async () => {
  await startApp();
  await tap('More');
  await act(async () => fireEvent.press(screen.getByText('About')));
  expect(screen.getByText(`Version ${project.version}`)).toBeOnTheScreen();
});
