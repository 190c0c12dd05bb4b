import { View } from 'react-native';

import { Button, InlineError, Text } from '@/components/ui';
import { createStyles } from '@/theme';

const QUESTION = 'Would you go back?';

interface GoBackQuestionProps {
  value: boolean | null;
  error?: string;
  onChange: (wouldGoBack: boolean) => void;
}

export function GoBackQuestion({ value, error, onChange }: GoBackQuestionProps) {
  const styles = useStyles();
  return (
    <>
      <Text variant="bodyStrong">{QUESTION}</Text>
      <View role="radiogroup" aria-label={QUESTION} style={styles.answers}>
        <Button
          role="radio"
          aria-checked={value === true}
          label="Yes"
          icon={value === true ? 'heart' : 'heart-outline'}
          variant={value === true ? 'goBack' : 'secondary'}
          onPress={() => onChange(true)}
          style={styles.answer}
        />
        <Button
          role="radio"
          aria-checked={value === false}
          label="No"
          variant={value === false ? 'primary' : 'secondary'}
          onPress={() => onChange(false)}
          style={styles.answer}
        />
      </View>
      <InlineError message={error} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  answers: { flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1, minHeight: 48 },
}));
