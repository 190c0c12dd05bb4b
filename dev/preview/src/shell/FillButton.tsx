import { useState } from 'react';

interface FillButtonProps {
  /** The accessible name of the app's input. */
  fieldLabel: string;
  value: string;
  description: string;
}

/** Enters `value` into an input of the app, as pasting it would. */
export function FillButton({ fieldLabel, value, description }: FillButtonProps) {
  const [isFieldMissing, setIsFieldMissing] = useState(false);

  function fillField() {
    const appDocument = document.querySelector('iframe')?.contentDocument;
    const input = appDocument?.querySelector<HTMLInputElement>(`input[aria-label="${fieldLabel}"]`);
    if (!input?.checkVisibility()) {
      setIsFieldMissing(true);
      return;
    }
    // React ignores an input event after `input.value = ...`, so this calls the prototype's setter.
    Reflect.set(HTMLInputElement.prototype, 'value', value, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
    input.focus();
  }

  return (
    <button type="button" onClick={fillField} onBlur={() => setIsFieldMissing(false)}>
      <span>
        <code>{value}</code>
        <small>{isFieldMissing ? `No “${fieldLabel}” field is open.` : description}</small>
      </span>
      Fill in
    </button>
  );
}
