import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Button } from '../components/common/Button';
import { CrashGuard } from '../components/common/CrashGuard';
import { EmptyState } from '../components/common/EmptyState';
import { Page } from '../components/common/Page';

/** Replaces a screen that has crashed with a message and a way back. */
export function ScreenGuard({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <CrashGuard
      fallback={(cause, retry) => (
        <Page
          title="Tillerpad"
          onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
        >
          <EmptyState
            icon="alert-circle-outline"
            title="This screen stopped working"
            hint={`The controls have been let go, and your saved interfaces are safe. The cause: ${cause}`}
          >
            <Button label="Try again" onPress={retry} />
          </EmptyState>
        </Page>
      )}
    >
      {children}
    </CrashGuard>
  );
}
