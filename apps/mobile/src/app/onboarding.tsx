import { View } from 'react-native';

import { useSignOut } from '@/auth/hooks';
import { LocationOptIn } from '@/components/auth/LocationOptIn';
import { PassportCover } from '@/components/passport/PassportCover';
import { ProfileFormFields } from '@/components/profiles/ProfileFormFields';
import { useProfileForm } from '@/components/profiles/useProfileForm';
import { Button, ScrollScreen, Text } from '@/components/ui';
import { createStyles } from '@/theme';

export default function OnboardingScreen() {
  const styles = useStyles();
  const form = useProfileForm();
  const signOut = useSignOut();
  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={
        <Button
          label="Start my passport"
          isLoading={form.isSaving}
          onPress={() => form.submitForm()}
        />
      }
    >
      <View style={styles.titles}>
        <Text variant="label" color="textTertiary">
          Welcome to Cupstamp
        </Text>
        <Text role="heading" variant="headline">
          Whose passport is this?
        </Text>
      </View>
      <PassportCover holderName={form.values.displayName.trim() || 'Your name'} />
      <ProfileFormFields form={form} onSubmit={() => form.submitForm()} />
      <LocationOptIn />
      <Button label="Use another e-mail address" variant="text" size="small" onPress={signOut} />
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingTop: spacing.lg },
  titles: { gap: spacing.xs },
}));
