import { randomUUID } from 'expo-crypto';
import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Footer, IconButton, TextField, useDiscardConfirmation } from '@/components/ui';
import { countCharacters } from '@/lib/text';
import { useEnqueue } from '@/offline/hooks';
import { createStyles } from '@/theme';

const MAX_COMMENT_LENGTH = 300;
const MIN_LENGTH_WITH_COUNTER = 240;

interface CommentComposerProps {
  visitId: string;
  inputRef: Ref<TextInput>;
  onSend: () => void;
}

export function CommentComposer({ visitId, inputRef, onSend }: CommentComposerProps) {
  const styles = useStyles();
  const enqueue = useEnqueue();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const length = countCharacters(text);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  useDiscardConfirmation(length > 0, {
    title: 'Discard your comment?',
    message: 'You haven’t sent it yet.',
  });

  function sendComment() {
    enqueue({ type: 'addComment', visitId, commentId: randomUUID(), text });
    setDraft('');
    onSend();
  }

  return (
    <Footer style={styles.row}>
      <TextField
        ref={inputRef}
        label="Add a comment"
        isLabelHidden
        placeholder="Add a comment"
        multiline
        autoCapitalize="sentences"
        value={draft}
        onChangeText={setDraft}
        characterLimit={length >= MIN_LENGTH_WITH_COUNTER ? MAX_COMMENT_LENGTH : undefined}
        error={isTooLong ? `Keep it to ${MAX_COMMENT_LENGTH} characters.` : null}
        containerStyle={styles.field}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        label="Send comment"
        variant="filled"
        disabled={length === 0 || isTooLong}
        onPress={sendComment}
        style={styles.send}
      />
    </Footer>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
  input: { minHeight: 46, maxHeight: 120 },
  send: { marginTop: spacing.xxs },
}));
