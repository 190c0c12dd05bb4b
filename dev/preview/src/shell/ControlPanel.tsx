import { useEffect, useState } from 'react';

import demoLogins from '../../../../apps/api/dev/demo/logins.json';
import { getSettings, subscribeToSettings, updateSettings } from '../settings';
import { FillButton } from './FillButton';
import { useLatestCode } from './useLatestCode';

export function ControlPanel() {
  const [settings, setSettings] = useState(getSettings);
  const latestCode = useLatestCode(settings.inboxUrl);

  useEffect(() => subscribeToSettings(setSettings), []);

  return (
    <aside aria-label="Preview controls">
      <h1>Cupstamp preview</h1>
      <small>Sign in with a demo login or any address.</small>

      <h2>Demo logins</h2>
      {demoLogins.map(({ email, label }) => (
        <FillButton key={email} fieldLabel="E-mail" value={email} description={label} />
      ))}

      <h2>Latest code</h2>
      <div role="status">
        {latestCode ? (
          <FillButton
            key={latestCode.code}
            fieldLabel="6-digit code"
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
