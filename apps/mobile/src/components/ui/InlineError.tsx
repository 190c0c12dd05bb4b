import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An error beside the control that caused it. Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="captionMedium" color="danger">
      {message}
    </Text>
  );
}
