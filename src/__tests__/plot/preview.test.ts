import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import * as preview from '../../core/plot/previewReadings';
import { layOut, openRun, pass } from '../support/app';
import { itemLike, panelWith } from '../support/everyItem';
import { tap } from '../support/touches';

test('a preview keeps its curves when a colour changes, and not when a line is added', async () => {
  await openRun(panelWith([itemLike('plot')]));
  for (const name of ['Edit', 'All items', /^Temperature/, /^Line 1 colour/]) {
    await tap(name);
    await pass(600);
    await layOut();
  }
  const made = jest.spyOn(preview, 'previewReadings');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Violet' })));
  await pass(100);
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.stroke)).toContain('#7048E8');
  expect(made).not.toHaveBeenCalled();
  await tap(/Add line/);
  expect(made).toHaveBeenCalled();
});
