import { useEffect, useState, useSyncExternalStore } from 'react';
import type { NotificationAction } from '../../../src/notifications/categories';
import type { FakeNotifications } from '../../../test/fakes/fakeNotifications';
import { useDeviceSettings } from '../useDeviceSettings';
import { NotificationCard, type NotificationCardProps } from './NotificationCard';
import './notifications.css';

const BANNER_DURATION_MS = 6_000;

function TimedBanner({ isHidden, ...cardProps }: NotificationCardProps & { isHidden: boolean }) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasTimedOut || isHidden ? null : <NotificationCard {...cardProps} />;
}

interface NotificationOverlayProps {
  deviceId: string;
  notifications: FakeNotifications;
}

/** The simulated phone's system UI: a brief banner for each alert, and the tray on demand. */
export function NotificationOverlay({ deviceId, notifications }: NotificationOverlayProps) {
  const [{ doNotDisturb, isTrayOpen }, changeSettings] = useDeviceSettings(deviceId);
  const tray = useSyncExternalStore(notifications.subscribeToTray, notifications.getTray);
  const closeTray = () => changeSettings({ isTrayOpen: false });

  function handlePress(id: string, action: NotificationAction) {
    closeTray();
    notifications.pressNotification(id, action);
  }

  return (
    <>
      <section className="banners" aria-label="Notification banners">
        {tray
          .filter(notification => !notification.isSilent)
          .map(notification => (
            <TimedBanner
              key={notification.eventKey}
              notification={notification}
              isHidden={doNotDisturb || isTrayOpen}
              onPress={handlePress}
            />
          ))}
      </section>
      {isTrayOpen && (
        <section className="tray" aria-label="Notification tray">
          <header>
            <h2>Notifications</h2>
            <button onClick={closeTray}>Close</button>
          </header>
          {tray.map(notification => (
            <NotificationCard
              key={notification.id}
              notification={notification}
              onPress={handlePress}
            />
          ))}
          {tray.length === 0 && <p>No notifications</p>}
        </section>
      )}
    </>
  );
}
