import { useEffect, useState } from 'react';

import demoLogins from '../../../../apps/api/dev/demo/logins.json';
import { getSettings, subscribeToSettings, updateSettings } from '../settings';
import { useLatestCode } from './useLatestCode';

export function ControlPanel() {
  const [settings, setSettings] = useState(getSettings);
  const latestCode = useLatestCode(settings.inboxUrl);

  useEffect(() => subscribeToSettings(setSettings), []);

  return (
    <aside aria-label="Preview controls">
      <h1>Cupstamp preview</h1>

      <h2>Demo logins</h2>
      {demoLogins.map(({ email, label }) => (
        <CopyButton key={email} value={email} description={label} />
      ))}

      <h2>Latest code</h2>
      <div role="status">
        {latestCode ? (
          <CopyButton
            key={latestCode.code}
            value={latestCode.code}
            description={latestCode.email}
          />
        ) : (
          <small>Ask for a code in the app and it appears here.</small>
        )}
      </div>

      <h2>Phone</h2>
      <Switch
        label="Location allowed"
        isOn={settings.locationPermission === 'granted'}
        onChange={(isOn) => updateSettings({ locationPermission: isOn ? 'granted' : 'blocked' })}
      />
      <Switch
        label="Camera allowed"
        isOn={settings.cameraPermission === 'granted'}
        onChange={(isOn) => updateSettings({ cameraPermission: isOn ? 'granted' : 'blocked' })}
      />
      <Switch
        label="Offline"
        isOn={settings.isOffline}
        onChange={(isOffline) => updateSettings({ isOffline })}
      />
    </aside>
  );
}

function CopyButton({ value, description }: { value: string; description: string }) {
  const [isCopied, setIsCopied] = useState(false);

  return (
    <button
      type="button"
      onClick={() => void navigator.clipboard.writeText(value).then(() => setIsCopied(true))}
      onBlur={() => setIsCopied(false)}
    >
      <span>
        <code>{value}</code>
        <small>{description}</small>
      </span>
      {isCopied ? 'Copied' : 'Copy'}
    </button>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
