import { useMe } from '@/auth/useAccount';
import { ProfileFormFields } from '@/components/profiles/ProfileFormFields';
import { useProfileForm } from '@/components/profiles/useProfileForm';
import { Avatar, Button, CloseHeader, ScrollScreen, useDiscardConfirmation } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { createStyles } from '@/theme';

export default function EditProfileScreen() {
  const styles = useStyles();
  const me = useMe();
  const form = useProfileForm(me);
  const { skipConfirmation } = useDiscardConfirmation(form.hasEdits);

  function saveProfile() {
    form.submitForm(() => {
      skipConfirmation();
      navigateBack();
    });
  }

  return (
    <ScrollScreen
      header={<CloseHeader title="Edit profile" />}
      footer={<Button label="Save" isLoading={form.isSaving} onPress={saveProfile} />}
      contentStyle={styles.content}
    >
      <Avatar
        profile={{ id: me.id, displayName: form.values.displayName }}
        size={88}
        style={styles.avatar}
      />
      <ProfileFormFields form={form} onSubmit={saveProfile} />
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.screen },
  avatar: { alignSelf: 'center' },
}));
