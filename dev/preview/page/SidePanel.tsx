import { useEffect, useState } from 'react';
import { DEFAULT_API_URL } from '../apiUrl';

const POLL_INTERVAL_MS = 1_500;
const VISIBLE_EMAIL_COUNT = 5;

interface TestLogin {
  email: string;
  password: string;
  description: string;
}

interface Email {
  to: string;
  subject: string;
}

/** Returns null while the dev server is unreachable. */
function usePolledList<Item>(path: string): Item[] | null {
  const [items, setItems] = useState<Item[] | null>(null);
  useEffect(() => {
    const fetchItems = () =>
      fetch(DEFAULT_API_URL + path)
        .then(response => response.json())
        .then(setItems, () => setItems(null));
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

export function SidePanel() {
  const logins = usePolledList<TestLogin>('/dev/logins');
  const emails = usePolledList<Email>('/dev/mail') ?? [];
  return (
    <aside>
      <h1>Yardlight preview</h1>
      <p>Sign in as two neighbors, let one dog out, then try the other.</p>
      <h2>Test logins</h2>
      {logins === null && <p>Waiting for the dev server…</p>}
      {logins?.map(login => (
        <div key={login.email} className="entry">
          <code>{login.email}</code> / <code>{login.password}</code>
          <p>{login.description}</p>
        </div>
      ))}
      <h2>E-mail codes</h2>
      {emails.length === 0 && <p>None sent yet.</p>}
      {emails
        .slice(-VISIBLE_EMAIL_COUNT)
        .reverse()
        .map((email, index) => (
          <div key={index} className="entry">
            <strong>{email.subject}</strong>
            <p>{email.to}</p>
          </div>
        ))}
    </aside>
  );
}
