// The preview page: two simulated phones beside the e-mail inbox and the test logins.
import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import iconUrl from '../../../src/assets/app-icon.svg';
import { DeviceFrame } from './DeviceFrame';
import { EmailInbox } from './EmailInbox';
import { TestLogins } from './TestLogins';
import './page.css';

const DEVICE_IDS = ['1', '2'];

createRoot(document.getElementById('root')!).render(
  <>
    <link rel="icon" href={iconUrl} />
    {DEVICE_IDS.map(deviceId => (
      <DeviceFrame key={deviceId} deviceId={deviceId} />
    ))}
    <aside>
      <h1>
        <img src={iconUrl} alt="" />
        Yardlight preview
      </h1>
      <p>Sign in as two neighbors. Let Ada’s Rex out, then try Maya’s Biscuit.</p>
      <EmailInbox />
      <TestLogins deviceIds={DEVICE_IDS} />
    </aside>
  </>,
);
