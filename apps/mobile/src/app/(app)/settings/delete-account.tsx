import { router } from 'expo-router';
import { useState } from 'react';

import { useDeleteAccount } from '@/api/account';
import { useMe } from '@/auth/useAccount';
import { DeletionSummary } from '@/components/settings/DeletionSummary';
import {
  BackHeader,
  Banner,
  Button,
  ScrollScreen,
  showToast,
  Text,
  TextField,
} from '@/components/ui';
import { normalizeHandle } from '@/profiles/profileFields';

export default function DeleteAccountScreen() {
  const me = useMe();
  const deleteAccount = useDeleteAccount({
    onDeleted: () => showToast('Your account is deleted.'),
  });
  const [typedHandle, setTypedHandle] = useState('');

  return (
    <ScrollScreen
      header={<BackHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={normalizeHandle(typedHandle) !== me.handle}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate(me.handle)}
        />
      }
    >
      <DeletionSummary />
      <Banner
        icon="tray-arrow-up"
        message="Want a copy? Export your data first."
        onPress={() => router.push('/export')}
      />
      <Text color="textSecondary">
        To confirm, type your handle: <Text variant="bodyStrong">{me.handle}</Text>
      </Text>
      <TextField
        label="Your handle"
        isLabelHidden
        icon="at"
        value={typedHandle}
        error={deleteAccount.error?.message}
        onChangeText={setTypedHandle}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
      />
    </ScrollScreen>
  );
}
