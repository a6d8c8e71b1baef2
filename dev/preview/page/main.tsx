// The preview page: two simulated phones beside the test logins and the e-mail inbox.
import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import { DeviceFrame } from './DeviceFrame';
import { SidePanel } from './SidePanel';
import './page.css';

createRoot(document.getElementById('root')!).render(
  <>
    <DeviceFrame deviceId="1" />
    <DeviceFrame deviceId="2" />
    <SidePanel />
  </>,
);
