import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useVerifyCode } from '@/auth/hooks';
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { BackHeader, Button, InlineError, ScrollScreen, Text } from '@/components/ui';
import { createStyles } from '@/theme';

export default function VerifyScreen() {
  const styles = useStyles();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');

  function submitCode(fullCode: string) {
    // A rejected code is cleared, so that the next one can be typed or pasted at once.
    verifyCode.mutate(
      { email, code: fullCode },
      {
        onError: (error) => {
          if (error.status === 400) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <ScrollScreen
      header={<BackHeader />}
      footer={
        <Button
          label={verifyCode.error?.isOffline ? 'Retry' : 'Sign in'}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Text role="heading" variant="display">
        Check your e-mail
      </Text>
      <Text color="textSecondary" style={styles.instructions}>
        We sent a 6-digit code to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </Text>
      <CodeInput code={code} isInvalid={verifyCode.error?.status === 400} onChange={changeCode} />
      <InlineError message={verifyCode.error?.message} />
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  instructions: { marginBottom: spacing.md },
}));
