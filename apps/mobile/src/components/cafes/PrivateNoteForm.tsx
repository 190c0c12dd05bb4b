import { useState } from 'react';

import type { SavedCafe } from '@/api/types';
import {
  Button,
  CloseHeader,
  ScrollScreen,
  TextField,
  useDiscardConfirmation,
} from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { countCharacters } from '@/lib/text';
import { useEnqueue } from '@/offline/hooks';

const MAX_CAFE_NOTE_LENGTH = 500;

interface PrivateNoteFormProps {
  cafeName: string;
  savedCafe: SavedCafe;
}

export function PrivateNoteForm({ cafeName, savedCafe }: PrivateNoteFormProps) {
  const enqueue = useEnqueue();
  const [initialText] = useState(savedCafe.note ?? '');
  const [text, setText] = useState(initialText);
  const hasEdits = text.trim() !== initialText;
  const isTooLong = countCharacters(text) > MAX_CAFE_NOTE_LENGTH;
  const { skipConfirmation } = useDiscardConfirmation(hasEdits);

  function saveNote() {
    if (hasEdits) {
      enqueue({ type: 'setCafeNote', cafeId: savedCafe.cafeId, note: text.trim() || null });
    }
    skipConfirmation();
    navigateBack();
  }

  return (
    <ScrollScreen
      header={<CloseHeader overline="Private note" title={cafeName} />}
      footer={<Button label="Save note" disabled={isTooLong} onPress={saveNote} />}
    >
      <TextField
        label="Private note"
        isLabelHidden
        placeholder="Ask for the back room…"
        hint="Only you see this. It shows on your map, and you can search for it there."
        error={isTooLong ? `Use at most ${MAX_CAFE_NOTE_LENGTH} characters.` : null}
        characterLimit={MAX_CAFE_NOTE_LENGTH}
        multiline
        autoFocus
        autoCapitalize="sentences"
        value={text}
        onChangeText={setText}
      />
    </ScrollScreen>
  );
}
