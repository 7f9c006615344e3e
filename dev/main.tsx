import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './createPreviewServices';
import { anchorScrollToInputs } from './anchorScrollToInputs';

// Skia reads the CanvasKit global when it is imported, so App is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl });
const { App } = await import('../src/App');

const rootElement = document.getElementById('root');
if (rootElement === null) throw new Error('index.html has no #root element');

anchorScrollToInputs();
createRoot(rootElement).render(<App services={createPreviewServices()} />);
