import { router } from 'expo-router';
import { View } from 'react-native';

import { useSettleReport, type ReportAction, type ReportGroup } from '@/api/reports';
import { Button, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { capitalizeText } from '@/lib/text';
import { TARGET_NOUNS } from '@/reports/reasons';
import { createStyles } from '@/theme';

export function ReportActions({ group }: { group: ReportGroup }) {
  const styles = useStyles();
  const { confirm } = useDevice();
  const { mutateAsync, isPending, variables } = useSettleReport();
  const { author, targetId, targetType } = group;
  const noun = TARGET_NOUNS[targetType];

  function settleReport(action: ReportAction, successMessage: string) {
    // Not `mutate`: its callbacks do not run once the refetched list has removed this row.
    mutateAsync({ reportId: group.id, action }).then(
      () => showToast(successMessage),
      (reason: unknown) =>
        showToast(reason instanceof Error ? reason.message : 'That didn’t work.'),
    );
  }

  async function hideContent() {
    const isConfirmed = await confirm({
      title: `Hide this ${noun}?`,
      message: 'Only its author will still see it, marked as hidden. This can’t be undone.',
      confirmLabel: 'Hide',
      isDestructive: true,
    });
    if (isConfirmed) settleReport('hide', `${capitalizeText(noun)} hidden`);
  }

  async function suspendAuthor(displayName: string) {
    const isConfirmed = await confirm({
      title: `Suspend ${displayName}?`,
      message: 'They’ll be signed out and can’t sign in again. Nobody will see what they posted.',
      confirmLabel: 'Suspend',
      isDestructive: true,
    });
    if (isConfirmed) settleReport('suspend', `${displayName} is suspended`);
  }

  const getButtonProps = (action: ReportAction) =>
    ({
      size: 'small',
      disabled: isPending,
      isLoading: isPending && variables.action === action,
    }) as const;

  return (
    <View style={styles.row}>
      <Button
        label="Dismiss"
        variant="secondary"
        {...getButtonProps('dismiss')}
        onPress={() => settleReport('dismiss', 'Report dismissed')}
        style={styles.button}
      />
      {targetType === 'cafe' && (
        <Button
          label="Correct"
          size="small"
          disabled={isPending}
          onPress={() => router.push(`/cafes/${targetId}/correct`)}
          style={styles.button}
        />
      )}
      {targetType !== 'cafe' && targetType !== 'profile' && (
        <Button
          label="Hide"
          {...getButtonProps('hide')}
          onPress={() => void hideContent()}
          style={styles.button}
        />
      )}
      {author && (
        <Button
          label="Suspend"
          aria-label={`Suspend ${author.displayName}`}
          variant="danger"
          {...getButtonProps('suspend')}
          onPress={() => void suspendAuthor(author.displayName)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
