import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { AnalyzerControls } from '../standIns/analyzer/AnalyzerControls';
import { BackgroundTaskControl } from '../standIns/backgroundTask';
import { airplaneMode, wifi } from '../standIns/network';
import { NotificationBanners, NotificationControl } from '../standIns/notifications';
import './shell.css';
import { StateCheckbox } from './StateCheckbox';
import { SystemDialog } from './SystemDialog';

const CONTROLS = [NotificationControl, BackgroundTaskControl, AnalyzerControls];

/** The parts of a phone that surround the app: status bar, notifications and system dialogs. */
function PreviewShell(): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <>
      <div className="status-bar">
        <StateCheckbox label="Airplane mode" state={airplaneMode} />
        <button aria-expanded={isPanelOpen} onClick={() => setIsPanelOpen(!isPanelOpen)}>
          Simulator
        </button>
      </div>
      {isPanelOpen && (
        <section className="panel" aria-label="Simulator">
          <StateCheckbox label="Wi-Fi" state={wifi} />
          {CONTROLS.map((Control, index) => (
            <Control key={index} />
          ))}
        </section>
      )}
      <NotificationBanners />
      <SystemDialog />
    </>
  );
}

export function mountPreviewShell(): void {
  const container = document.createElement('aside');
  container.id = 'preview-shell';
  document.body.append(container);
  createRoot(container).render(<PreviewShell />);
}
