import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import * as dialog from '../../components/common/Dialog';
import { ExportDialog } from '../../components/FullScreenPlot/ExportDialog';
import { FileExport } from '../../core/FileExport';

test('an export’s progress has no string outside Text, which a phone refuses', () => {
  jest.spyOn(dialog, 'Dialog').mockImplementation(({ children }) => children);
  const job = new FileExport();
  job.state.set({ progress: 0.25, ended: false });
  render(createElement(ExportDialog, { job, visible: true }));
  expect(screen.getByText('25% of the file is written.')).toBeOnTheScreen();
  expect(screen.toJSON().map(({ type }) => type)).toEqual(['View', 'Text']);
});
