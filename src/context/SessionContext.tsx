import { type PropsWithChildren, useEffect, useState } from 'react';

import { Session } from '../core/connection/Session';
import { requiredContext } from './required';
import { useServices } from './ServicesContext';

export const [SessionContext, useSession] = requiredContext<Session>('Session');

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  useEffect(() => session.start(), [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
