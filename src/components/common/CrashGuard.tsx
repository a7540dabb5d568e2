import { type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useSession } from '../../context/SessionContext';
import { messageOf } from '../../core/errors';

interface Props {
  fallback: (cause: string, retry: () => void) => ReactNode;
  /** The children get another try when this changes. */
  resetKey?: unknown;
}

/** Contains a crash in its children, and lets go of the controls when there is one. */
export function CrashGuard({ fallback, resetKey, children }: PropsWithChildren<Props>) {
  const { controls } = useSession();
  return (
    <ErrorBoundary
      onError={() => controls.letGo()}
      resetKeys={[resetKey]}
      fallbackRender={({ error, resetErrorBoundary }) =>
        fallback(messageOf(error), resetErrorBoundary)
      }
    >
      {children}
    </ErrorBoundary>
  );
}
