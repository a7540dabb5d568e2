import { screen } from '@testing-library/react-native';

import { LOAD_TIMEOUT_MS } from '../../context/PanelsContext';
import { pass, startAppOn } from '../support/app';
import { panelWith } from '../support/everyItem';
import { tap } from '../support/touches';

const stored = (name) => JSON.stringify(panelWith([], { name }));

/** Each read of the one stored interface waits here until the test ends it. */
let reads;

beforeEach(async () => {
  reads = [];
  await startAppOn({
    getAllKeys: async () => ['interface:a'],
    getItem: () => new Promise((end) => reads.push(end)),
  });
  await pass(LOAD_TIMEOUT_MS);
});

test('a read that does not end is reported, and the list appears if it ends after all', async () => {
  expect(screen.getByText(/storage is not answering/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading your interfaces')).toBeNull();
  reads[0](stored('Car'));
  await pass(0);
  expect(screen.getByText('Car')).toBeOnTheScreen();
  expect(screen.queryByText(/storage is not answering/)).toBeNull();
});

test('Try again reads anew, and the first read can’t replace what it shows', async () => {
  await tap('Try again');
  expect(screen.getByLabelText('Loading your interfaces')).toBeOnTheScreen();
  reads[1](stored('Newer'));
  await pass(0);
  reads[0](stored('Older'));
  await pass(LOAD_TIMEOUT_MS);
  expect(screen.getByText('Newer')).toBeOnTheScreen();
  expect(screen.queryByText(/Older|storage is not answering/)).toBeNull();
});
