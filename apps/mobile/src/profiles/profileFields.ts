import { countCharacters, foldText } from '@/lib/text';

const NAME_LENGTH = { min: 2, max: 30 };
const HANDLE_LENGTH = { min: 3, max: 20 };

export interface ProfileFields {
  displayName: string;
  handle: string;
}

/** Converts typed text such as "@Mara " to the stored form, "mara". */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

/** Derives a handle from `displayName`. It is empty for a name without Latin letters or digits. */
export function suggestHandle(displayName: string): string {
  const words = foldText(displayName).match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, HANDLE_LENGTH.max);
}

function validateLength(text: string, { min, max }: { min: number; max: number }) {
  const length = countCharacters(text);
  return length < min || length > max ? `Use ${min} to ${max} characters.` : undefined;
}

/** Returns an error message for each invalid field. */
export function validateProfileFields({
  displayName,
  handle,
}: ProfileFields): Partial<ProfileFields> {
  return {
    displayName: validateLength(displayName, NAME_LENGTH),
    handle: /^[a-z0-9_]*$/.test(handle)
      ? validateLength(handle, HANDLE_LENGTH)
      : 'Use only the letters a to z, digits and underscores.',
  };
}
