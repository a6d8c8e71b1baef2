import { requestSignIn } from '../signInRequest';
import { usePolledList } from './usePolledList';

interface TestLogin {
  email: string;
  password: string;
  description: string;
}

export function TestLogins({ deviceIds }: { deviceIds: string[] }) {
  const logins = usePolledList<TestLogin>('/dev/logins');
  return (
    <section>
      <h2>Test logins</h2>
      {logins === null && <p className="card">Waiting for the dev server…</p>}
      {logins?.map(login => (
        <div key={login.email} role="group" aria-label={login.email} className="card">
          <code>{login.email}</code> / <code>{login.password}</code>
          <p>{login.description}</p>
          <div className="buttons">
            {deviceIds.map(deviceId => (
              <button key={deviceId} onClick={() => requestSignIn(deviceId, login)}>
                Use on phone {deviceId}
              </button>
            ))}
          </div>
        </div>
      ))}
    </section>
  );
}
