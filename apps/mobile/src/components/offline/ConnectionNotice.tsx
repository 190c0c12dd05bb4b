import type { RequestError } from '@/api/errors';
import { Banner, InlineError } from '@/components/ui';
import { useIsOffline } from '@/offline/hooks';

interface ConnectionNoticeProps {
  /** The start of a sentence, such as "Importing". */
  activity: string;
  error: RequestError | null;
}

/** For an action that cannot be queued: says that it needs a connection, or why it failed. */
export function ConnectionNotice({ activity, error }: ConnectionNoticeProps) {
  const isOffline = useIsOffline();
  return isOffline ? (
    <Banner icon="cloud-off-outline" message={`You’re offline. ${activity} needs a connection.`} />
  ) : (
    <InlineError message={error?.message} />
  );
}
