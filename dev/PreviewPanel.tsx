import { type ReactNode, useRef } from 'react';

import {
  isSimulated,
  LIFECYCLE_EVENT_NAME,
  setSimulated,
  SIMULATED_CONDITIONS,
  type SimulatedCondition,
} from './simulation';

const SAMPLE_URLS = {
  'Sample shop in English': '/?sample=shop',
  'Sample shop in Dari': '/?sample=shop&language=fa',
  'Longest names, largest amounts': '/?sample=extremes',
  'Ten years of generated books': '/?sample=large',
  'Reset to First run': '/?sample=none',
};

/** The app in a phone-sized frame, beside controls for the simulated phone. */
export function PreviewPanel({ frameUrl }: { frameUrl: string }): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function sendToBackground(): void {
    for (const state of ['background', 'active']) {
      frameRef.current?.contentWindow?.dispatchEvent(new CustomEvent(LIFECYCLE_EVENT_NAME, { detail: state }));
    }
  }

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Sarjam" src={frameUrl} />
      <aside>
        <h1>Sarjam preview</h1>
        <h2>Books</h2>
        {Object.entries(SAMPLE_URLS).map(([label, url]) => (
          <button key={url} onClick={() => frameRef.current?.contentWindow?.location.assign(url)}>
            {label}
          </button>
        ))}
        <h2>Phone</h2>
        <button onClick={sendToBackground}>Send to background and return</button>
        {(Object.keys(SIMULATED_CONDITIONS) as SimulatedCondition[]).map((condition) => (
          <label key={condition}>
            <input
              type="checkbox"
              defaultChecked={isSimulated(condition)}
              onChange={(event) => setSimulated(condition, event.target.checked)}
            />
            {SIMULATED_CONDITIONS[condition]}
          </label>
        ))}
      </aside>
    </main>
  );
}
