import { useEffect, useState } from 'react';
import appIconUrl from '../../../src/assets/app-icon.svg';
import { getButtons, type NotificationAction } from '../../../src/notifications/categories';
import type { AppNotification } from '../../../src/platform/notificationTypes';
import { formatTimer, SECOND_MS } from '../../../src/utils/duration';

export interface NotificationCardProps {
  notification: AppNotification;
  onPress(id: string, action: NotificationAction): void;
}

function Chronometer({ startedAt }: { startedAt: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return <span role="timer">{formatTimer(now - startedAt)}</span>;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { id, type, title, body, category, displayAt } = notification;
  return (
    <article className="notification" aria-label={title}>
      <img src={appIconUrl} alt="" />
      <button className="notification-text" onClick={() => onPress(id, 'open')}>
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      {type === 'outingStatus' && <Chronometer startedAt={displayAt} />}
      {category && (
        <div className="notification-buttons">
          {getButtons(category).map(({ action, label }) => (
            <button key={action} onClick={() => onPress(id, action)}>
              {label}
            </button>
          ))}
        </div>
      )}
    </article>
  );
}
