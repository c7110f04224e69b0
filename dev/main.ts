/// <reference types="vite/client" />
import {createRoot} from 'react-dom/client';

const fontUrlsByPath = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** A phone has its fonts before the first render, each under its file name. */
async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrlsByPath).map(async ([fontPath, url]) => {
      const family = fontPath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  await loadFonts();
  if (new URLSearchParams(location.search).has('device')) {
    const {renderDevice} = await import('./device/devicePage');
    renderDevice(root);
  } else {
    const {renderWorkbench} = await import('./workbench/Workbench');
    renderWorkbench(root);
  }
}

void startPreview();
