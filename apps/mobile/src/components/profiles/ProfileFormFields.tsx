import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Banner, TextField } from '@/components/ui';

import type { ProfileForm } from './useProfileForm';

export function ProfileFormFields({ form, onSubmit }: { form: ProfileForm; onSubmit: () => void }) {
  const handleInputRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label="Name"
        hint="Shown on your passport and with your visits."
        value={form.values.displayName}
        error={form.errors.displayName}
        onChangeText={(text) => form.setField('displayName', text)}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleInputRef.current?.focus()}
      />
      <TextField
        ref={handleInputRef}
        label="Handle"
        icon="at"
        hint="3 to 20 letters, digits or underscores."
        value={form.values.handle}
        error={form.errors.handle}
        onChangeText={(text) => form.setField('handle', text)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {form.requestError !== undefined && (
        <Banner tone="danger" icon="alert-circle-outline" message={form.requestError} />
      )}
    </>
  );
}
