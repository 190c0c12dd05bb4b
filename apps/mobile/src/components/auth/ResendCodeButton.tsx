import { useEffect, useState } from 'react';

import { useRequestCode } from '@/auth/hooks';
import { Button, InlineError, showToast, Text } from '@/components/ui';
import { createStyles } from '@/theme';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const styles = useStyles();
  const requestCode = useRequestCode();
  // Compares timestamps, because timers pause while the member is in their mail app.
  const [sentAt, setSentAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - sentAt) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [sentAt]);

  function restartCountdown() {
    setSentAt(Date.now());
    setElapsedSeconds(0);
    showToast('A new code is on its way.');
    onResent();
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="callout" color="textTertiary" align="center" style={styles.countdown}>
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        variant="text"
        size="small"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email }, { onSuccess: restartCountdown })}
      />
      <InlineError message={requestCode.error?.message} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
}));
