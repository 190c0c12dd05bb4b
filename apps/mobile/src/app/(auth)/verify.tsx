import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useVerifyCode } from '@/auth/hooks';
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { BackHeader, Button, InlineError, ScrollScreen, Text } from '@/components/ui';

export default function VerifyScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');

  function changeCode(nextCode: string) {
    // A code allows five attempts, so a seventh digit must not submit the same six again.
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: nextCode });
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
          onPress={() => verifyCode.mutate({ email, code })}
        />
      }
    >
      <Text role="heading" variant="display">
        Check your e-mail
      </Text>
      <Text color="textSecondary">
        Enter the 6-digit code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </Text>
      <CodeInput code={code} isInvalid={verifyCode.error?.status === 400} onChange={changeCode} />
      <InlineError message={verifyCode.error?.message} />
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </ScrollScreen>
  );
}
