import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';

import {App} from '@/app/App';

import {SmsBanner} from './components/SmsBanner';
import {DesktopPreview} from './desktop/DesktopPreview';
import {createPreviewServices} from './device/services';
import {simulatedDevice} from './device/simulatedDevice';

const wideWindowQuery = window.matchMedia('(min-width: 820px)');
const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with the ID "root"');
}
const root = createRoot(container);

function renderApp(): void {
  // BottomSheetTextInput calls this method on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, {currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus')});
  document.body.classList.toggle('framed', window.frameElement !== null);
  window.simulatedDevice = simulatedDevice;

  root.render(
    <>
      <App services={createPreviewServices()} />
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
