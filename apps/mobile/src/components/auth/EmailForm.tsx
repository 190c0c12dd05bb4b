import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useRequestCode } from '@/auth/hooks';
import { Button, Text, TextField } from '@/components/ui';
import { createStyles } from '@/theme';

export function EmailForm() {
  const styles = useStyles();
  const requestCode = useRequestCode();
  const [text, setText] = useState('');

  function sendCode() {
    if (requestCode.isPending) return;
    const email = text.trim();
    requestCode.mutate(
      { email },
      {
        onSettled: (_data, error) => {
          const isCodeSent = !error || error.code === 'code_already_sent';
          if (isCodeSent) router.push({ pathname: '/verify', params: { email } });
        },
      },
    );
  }

  return (
    <View style={styles.form}>
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        value={text}
        error={requestCode.error?.message}
        onChangeText={(nextText) => {
          setText(nextText);
          if (requestCode.isError) requestCode.reset();
        }}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      <Button
        label={requestCode.error?.isOffline ? 'Retry' : 'Send me a code'}
        isLoading={requestCode.isPending}
        onPress={sendCode}
      />
      <Text variant="caption" color="textTertiary" align="center">
        No password. We e-mail you a 6-digit code.
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.md },
}));
