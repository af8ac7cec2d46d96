import {createRoot} from 'react-dom/client';

import {App} from '@/app/App';
import {createRuntimeHost} from '@/app/runtime/runtimeHost';

import {SmsBanner} from './components/SmsBanner';
import {DesktopPreview} from './desktop/DesktopPreview';
import {createPreviewServices} from './device/services';
import {simulatedDevice} from './device/simulatedDevice';
import {installPolyfills} from './polyfills';

const wideWindowQuery = window.matchMedia('(min-width: 820px)');
const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with the ID "root"');
}
const root = createRoot(container);

function renderApp(): void {
  installPolyfills();
  document.body.classList.toggle('framed', window.frameElement !== null);
  window.simulatedDevice = simulatedDevice;

  root.render(
    <>
      <App runtimeHost={createRuntimeHost(createPreviewServices())} />
      <SmsBanner />
    </>,
  );
}

if (wideWindowQuery.matches) {
  root.render(<DesktopPreview />);
} else {
  renderApp();
}
wideWindowQuery.addEventListener('change', () => window.location.reload());
