import { useState } from 'react';

import { useUpdateMe } from '@/auth/hooks';
import {
  normalizeHandle,
  suggestHandle,
  validateProfileFields,
  type ProfileFields,
} from '@/profiles/profileFields';

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** Without `savedFields`, the handle follows the name until the member edits it. */
export function useProfileForm(savedFields?: ProfileFields) {
  const updateMe = useUpdateMe();
  const [edits, setEdits] = useState<Partial<ProfileFields>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const displayName = edits.displayName ?? savedFields?.displayName ?? '';
  const handle = edits.handle ?? savedFields?.handle ?? suggestHandle(displayName);
  const fields = { displayName: displayName.trim(), handle: normalizeHandle(handle) };
  const validationErrors = validateProfileFields(fields);

  function getFieldError(name: keyof ProfileFields) {
    if (!hasSubmitted) return undefined;
    return validationErrors[name] ?? updateMe.error?.getFieldMessage(name);
  }

  function setField(name: keyof ProfileFields, text: string) {
    setEdits({ ...edits, [name]: text });
    if (updateMe.isError) updateMe.reset();
  }

  function submitForm(onSuccess?: () => void) {
    setHasSubmitted(true);
    if (validationErrors.displayName || validationErrors.handle || updateMe.isPending) return;
    updateMe.mutate(fields, { onSuccess });
  }

  const errors = { displayName: getFieldError('displayName'), handle: getFieldError('handle') };
  return {
    values: { displayName, handle },
    errors,
    requestError: errors.displayName || errors.handle ? undefined : updateMe.error?.message,
    hasEdits:
      fields.displayName !== savedFields?.displayName || fields.handle !== savedFields.handle,
    isSaving: updateMe.isPending,
    setField,
    submitForm,
  };
}
