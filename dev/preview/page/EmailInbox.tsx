import { usePolledList } from './usePolledList';

const VISIBLE_EMAIL_COUNT = 2;

interface Email {
  to: string;
  subject: string;
}

export function EmailInbox() {
  const emails = usePolledList<Email>('/dev/mail') ?? [];
  return (
    <section aria-live="polite">
      <h2>E-mail codes</h2>
      {emails.length === 0 && <p className="card">A code appears here when the app sends one.</p>}
      {emails
        .slice(-VISIBLE_EMAIL_COUNT)
        .reverse()
        .map((email, index) => (
          <div key={index} className="card email">
            <strong>{email.subject}</strong>
            <p>{email.to}</p>
          </div>
        ))}
    </section>
  );
}
