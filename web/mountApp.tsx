import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { i18n } from '../src/services/language/i18n';
import { FONT_FACES } from '../src/services/platform/fontFaces';
import type { Services } from '../src/services/Services';
import './page.css';

/** Fills the page with the app, and with whatever an entry point shows beside it. */
export function mountApp(services: Services, beside?: ReactNode): void {
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'root';
  createRoot(root).render(
    <>
      <style>{FONT_FACES}</style>
      <App services={services} />
      {beside}
    </>,
  );
}
