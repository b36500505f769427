import { mdiBattery, mdiSignalCellular3, mdiWifiStrength4 } from '@mdi/js';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice } from '../fakes/device';

function getTimeText(): string {
  return new Date().toTimeString().slice(0, 5);
}

/** What Android draws around the app: the system bars, dialogs and a notice for each launch. */
export function SystemUi({ device }: { device: FakeDevice }): ReactNode {
  const { prompt, notices, statusBarStyle, navigationBarStyle } = useStore(device.store);
  const [timeText, setTimeText] = useState(getTimeText);

  useEffect(() => {
    const timer = setInterval(() => setTimeText(getTimeText()), 1_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div
        aria-hidden
        className={`system-bars ${statusBarStyle}-status ${navigationBarStyle}-navigation`}
      >
        <span>{timeText}</span>
        {[mdiWifiStrength4, mdiSignalCellular3, mdiBattery].map((glyph) => (
          <svg key={glyph} viewBox="0 0 24 24">
            <path d={glyph} />
          </svg>
        ))}
      </div>
      {notices.length > 0 && (
        <output key={notices.length} className="system-notice">
          {notices.at(-1)}
        </output>
      )}
      {prompt && (
        <div className="system-prompt">
          <div role="alertdialog" aria-label={prompt.title}>
            <p>{prompt.title}</p>
            {prompt.options.map((option) => (
              <button key={option} onClick={() => prompt.selectOption(option)}>
                {option}
              </button>
            ))}
          </div>
        </div>
      )}
    </>
  );
}
