import { RETRY_DELAYS_MS } from '../../core/connection/Connection';
import { useConnection } from '../../hooks/useConnection';
import { Notice } from '../common/Notice';

/** Why the link is down, and which retry is next. */
export function ConnectionNotice() {
  const { reason, retry } = useConnection();
  if (reason === null) return null;
  return retry === null ? (
    <Notice strip tint="error" icon="alert-circle-outline" text={reason} />
  ) : (
    <Notice
      strip
      tint="waiting"
      icon="refresh"
      lead={`Retry ${retry} of ${RETRY_DELAYS_MS.length}.`}
      text={reason}
    />
  );
}
