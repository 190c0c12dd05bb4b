import { useState } from 'react';
import { View } from 'react-native';

import type { ReportReason, ReportTargetType } from '@/api/reports';
import {
  Button,
  CloseHeader,
  InlineError,
  MenuGroup,
  RadioRow,
  ScrollScreen,
  showToast,
  TextField,
  useDiscardConfirmation,
} from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { countCharacters } from '@/lib/text';
import { useEnqueue, useIsOffline } from '@/offline/hooks';
import { REASON_TEXTS, REASONS_BY_TARGET_TYPE, TARGET_NOUNS } from '@/reports/reasons';

const MAX_DETAILS_LENGTH = 500;

export function ReportForm({
  targetType,
  targetId,
}: {
  targetType: ReportTargetType;
  targetId: string;
}) {
  const enqueue = useEnqueue();
  const isOffline = useIsOffline();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [draft, setDraft] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const details = draft.trim();
  const isTooLong = countCharacters(details) > MAX_DETAILS_LENGTH;
  const { skipConfirmation } = useDiscardConfirmation(details !== '', {
    title: 'Discard this report?',
  });

  function sendReport() {
    setIsSubmitted(true);
    if (reason === null || isTooLong) return;
    enqueue({ type: 'report', report: { targetType, targetId, reason, details } });
    showToast(
      isOffline
        ? 'Thank you. We’ll send it when you’re online.'
        : 'Thank you. A moderator will take a look.',
    );
    skipConfirmation();
    navigateBack();
  }

  return (
    <ScrollScreen
      header={
        <CloseHeader overline={`Report ${TARGET_NOUNS[targetType]}`} title="What’s the problem?" />
      }
      footer={
        <>
          <InlineError message={isSubmitted && reason === null ? 'Choose a reason first.' : null} />
          <Button label="Send report" onPress={sendReport} />
        </>
      }
    >
      <View role="radiogroup" aria-label="Reason">
        <MenuGroup>
          {REASONS_BY_TARGET_TYPE[targetType].map((option) => (
            <RadioRow
              key={option}
              {...REASON_TEXTS[option]}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </MenuGroup>
      </View>
      <TextField
        label="Details (optional)"
        placeholder={targetType === 'cafe' ? 'What should it say instead?' : 'What should we know?'}
        hint="Only moderators read reports, and they don’t see who sent them."
        multiline
        autoCapitalize="sentences"
        value={draft}
        onChangeText={setDraft}
        characterLimit={MAX_DETAILS_LENGTH}
        error={isTooLong ? `Keep it to ${MAX_DETAILS_LENGTH} characters.` : null}
      />
    </ScrollScreen>
  );
}
