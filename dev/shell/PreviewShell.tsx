/** @jsxImportSource react */
import './shell.css';

import { Asset } from 'expo-asset';
import { useRef, useState } from 'react';

import { DEVICE_PAGE_PATH, SCREEN_SIZES } from '../device/devicePage';
import { EmailedCodesPanel, TestLoginsPanel } from './SignInPanels';

const ICON_URI = Asset.fromModule(require('../../assets/images/icon.png')).uri;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  return (
    <label className="row">
      <span className="row-text">{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** The app runs in an iframe, so that its window has the dimensions of a phone. */
export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(false);
  const [isDark, setIsDark] = useState(matchMedia('(prefers-color-scheme: dark)').matches);
  const [isSmall, setIsSmall] = useState(innerHeight < SCREEN_SIZES['390x844'].height);

  function switchOffline(isNowOffline: boolean) {
    setIsOffline(isNowOffline);
    frameRef.current?.contentWindow?.deviceControls?.setOnline(!isNowOffline);
  }

  return (
    <main className="shell" style={{ colorScheme: isDark ? 'dark' : 'light' }}>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Vanika"
          src={DEVICE_PAGE_PATH}
          style={SCREEN_SIZES[isSmall ? '360x640' : '390x844']}
          onLoad={() => setIsOffline(false)}
        />
      </div>
      <aside>
        <header>
          <img src={ICON_URI} alt="" />
          <div>
            <h1>Vanika</h1>
            <small>Browser preview of the phone app</small>
          </div>
        </header>
        <div className="card">
          <SwitchRow label="Airplane mode" isOn={isOffline} onChange={switchOffline} />
          <SwitchRow label="Dark system theme" isOn={isDark} onChange={setIsDark} />
          <SwitchRow label="Small phone" isOn={isSmall} onChange={setIsSmall} />
        </div>
        <EmailedCodesPanel />
        <TestLoginsPanel />
      </aside>
    </main>
  );
}
