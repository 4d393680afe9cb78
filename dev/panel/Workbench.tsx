import { useRef, useState } from 'react';
import { Panel } from './Panel';

const FRAMES = {
  'Small phone': { width: 320, height: 640 },
  'Phone': { width: 390, height: 844 },
  'Large phone': { width: 430, height: 932 },
  'Desktop': { width: '100%', height: '100%' },
};

type FrameName = keyof typeof FRAMES;

/** The app runs in an iframe, so its sheets cover only the phone's screen. */
export function Workbench() {
  const [frameName, setFrameName] = useState<FrameName>('Phone');
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <div className="workbench" data-frame={frameName}>
      <main>
        <div className="buttons">
          {(Object.keys(FRAMES) as FrameName[]).map((name) => (
            <button
              key={name}
              aria-pressed={name === frameName}
              onClick={() => setFrameName(name)}
            >
              {name}
            </button>
          ))}
        </div>
        <iframe
          ref={frame}
          title="Gaan"
          src="/?device"
          style={FRAMES[frameName]}
        />
      </main>
      <Panel
        onRestart={() => frame.current?.contentWindow?.location.reload()}
      />
    </div>
  );
}
