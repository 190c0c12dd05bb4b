import { Text } from '@/components/ui';
import type { OpenStatus } from '@/hours/openStatus';

interface OpenStatusTextProps {
  status: OpenStatus;
  variant: 'caption' | 'callout';
}

export function OpenStatusText({ status, variant }: OpenStatusTextProps) {
  return (
    <Text variant={variant} color="textSecondary">
      {status.kind === 'open' ? (
        <>
          <Text variant={`${variant}Strong`} color="success">
            Open
          </Text>{' '}
          {status.detail}
        </>
      ) : (
        status.label
      )}
    </Text>
  );
}
