import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreview } from './createPreview';
import { DevelopmentPanel } from './panel/DevelopmentPanel';

async function startPreview() {
  const [preview] = await Promise.all([
    createPreview(),
    // Text is measured on first layout, so the fonts load before it, as on a phone.
    // A system without the fallback fonts rejects those.
    Promise.allSettled([...document.fonts].map(font => font.load())),
  ]);
  window.hexmilePreview = preview;
  createRoot(document.getElementById('app')!).render(
    <App services={preview.services} />,
  );

  // The body is the phone's screen, so the panel is its sibling.
  const panelElement = document.createElement('aside');
  document.documentElement.append(panelElement);
  createRoot(panelElement).render(<DevelopmentPanel preview={preview} />);
}

startPreview();
