import { View } from 'react-native';

import { useIsSessionExpired } from '@/auth/hooks';
import { EmailForm } from '@/components/auth/EmailForm';
import { StampCollage } from '@/components/auth/StampCollage';
import { Banner, ScrollScreen, Text } from '@/components/ui';
import { createStyles } from '@/theme';

export default function SignInScreen() {
  const styles = useStyles();
  const isSessionExpired = useIsSessionExpired();
  return (
    <ScrollScreen isFullBleed>
      <StampCollage />
      <View style={styles.content}>
        <View style={styles.brand}>
          <Text role="heading" variant="wordmark">
            Cupstamp
          </Text>
          {!isSessionExpired && (
            <Text color="textSecondary">
              Your own map of cafés, and a stamp for every cup along the way.
            </Text>
          )}
        </View>
        {isSessionExpired && (
          <Banner
            tone="accent"
            icon="clock-alert-outline"
            message="Your sign-in expired. Sign in again; your changes are kept."
          />
        )}
        <EmailForm />
      </View>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg },
  brand: { gap: spacing.xs },
}));
