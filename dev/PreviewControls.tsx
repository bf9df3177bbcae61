import { useState, type ReactElement } from 'react';

import type { PreviewServices } from './services/createPreviewServices';
import type { SimulatedConditions } from './services/SimulatedConditions';

const STYLE_SHEET = `
  body { display: flex; flex-direction: column; }
  #root { min-height: 0; }
  @media (min-width: 900px) {
    body:has(> section[aria-label='External display']) #root { width: calc(60vw - 40px); }
  }
  #preview-controls { display: flex; gap: 8px; padding: 8px; overflow-x: auto; background: #3a3842; }
  #preview-controls button {
    flex: none; height: 32px; padding: 0 12px; border: 0; border-radius: 6px;
    font: 13px system-ui; color: #fff; background: #55525f; cursor: pointer;
  }
  #preview-controls button[aria-pressed='true'] { color: #1d1404; background: #ffb454; }
`;

/** Simulates events that come from outside the app on a device. Shown with `?controls`. */
export function PreviewControls({ services }: { services: PreviewServices }): ReactElement {
  const { conditions, externalDisplay } = services;
  const [shownConditions, setShownConditions] = useState({ ...conditions });

  function renderToggle(label: string, key: keyof SimulatedConditions): ReactElement {
    function toggleCondition(): void {
      Object.assign(conditions, { [key]: !conditions[key] });
      setShownConditions({ ...conditions });
    }
    return (
      <button aria-pressed={shownConditions[key]} onClick={toggleCondition}>
        {label}
      </button>
    );
  }

  return (
    <aside id="preview-controls" aria-label="Preview controls">
      <style>{STYLE_SHEET}</style>
      <button onClick={() => externalDisplay.connect('16:9')}>Connect display</button>
      <button onClick={() => externalDisplay.connect('4:3')}>Connect 4:3 display</button>
      <button onClick={() => externalDisplay.disconnect()}>Disconnect display</button>
      {renderToggle('Deny photos', 'isPhotoAccessDenied')}
      {renderToggle('Fill storage', 'isStorageFull')}
    </aside>
  );
}
