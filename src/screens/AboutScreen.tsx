import { About } from '../components/About';
import { Page } from '../components/common/Page';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Page title="About" onBack={() => navigation.popTo('List')}>
      <About />
    </Page>
  );
}
