import { useEffect, useReducer, useState, type CSSProperties } from 'react';
import { colors } from '../../../src/shared/constants/theme';
import type { Preview } from '../createPreview';
import { INSTALLATION_NAME } from '../previewStorage';
import { DeviceSection } from './DeviceSection';
import { DriveSection } from './DriveSection';
import { MailSection } from './MailSection';
import { OutputSection } from './OutputSection';
import { PermissionSection } from './PermissionSection';
import './panel.css';

interface DevelopmentPanelProps {
  preview: Preview;
}

const REFRESH_INTERVAL_MS = 500;

const COLOR_VARIABLES: CSSProperties = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
);

export function DevelopmentPanel({ preview }: DevelopmentPanelProps) {
  const { platform, player } = preview;
  const [isOpen, setIsOpen] = useState(false);
  // The fakes are plain mutable objects, so the panel re-renders on input and on a timer.
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // The panel replaces the system settings.
  const settingsRequestCount = platform.permissions.openedSettingsPages.length;
  useEffect(() => setIsOpen(settingsRequestCount > 0), [settingsRequestCount]);

  return (
    <div
      className="panel"
      data-open={isOpen}
      style={COLOR_VARIABLES}
      onChange={rerender}
    >
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Dev
      </button>
      <div className="panel-content">
        <header>
          <h1>Dev panel</h1>
          {INSTALLATION_NAME === 'fresh' ? (
            <a href="/">Sample driver</a>
          ) : (
            <a href="/?fresh">Fresh install</a>
          )}
          <button onClick={preview.reset}>Reset</button>
        </header>
        <DriveSection player={player} sensorMode={platform.driveSensor.mode} />
        <OutputSection platform={platform} />
        <DeviceSection platform={platform} />
        <MailSection
          onOpenLink={url => {
            setIsOpen(false);
            platform.appLinks.openUrl(url);
          }}
        />
        <PermissionSection platform={platform} />
      </div>
    </div>
  );
}
