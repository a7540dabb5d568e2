import { phone } from './doubles/expoModules';
import { pass, startApp } from '../support/app';

import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import App from '../../../App';
import { generateSketch } from '../../core/sketch';
import { files } from '../../services/files';
import { button, panelOf } from '../sketch/support/panels';
import { tap } from '../support/touches';

test('Share hands the share sheet a .ino file, and stores the heartbeat that it needs', async () => {
  const panel = panelOf([button('Вперёд 🚗', 'fahr →', 'S')], { name: 'Kit’s car [2]' });
  const services = await startApp(panel);
  screen.rerender(<App services={{ ...services, files }} />);
  await tap(`Menu for ${panel.name}`);
  await pass(500);
  fireEvent.press(screen.getByText('Arduino sketch'));
  await pass(500);
  await tap('Share');
  await pass(100);

  const [{ uri, mimeType }] = phone.shared;
  expect(uri).toBe(`${Paths.cache.uri}Kits_car_2.ino`);
  expect(mimeType).toBe('application/octet-stream');
  expect(await new File(uri).text()).toBe(generateSketch(panel).source);
  const stored = JSON.parse(await services.storage.getItem(`interface:${panel.id}`));
  expect(stored.heartbeat).toEqual({ message: 'hb', everyMs: 250, terminate: true });
});
