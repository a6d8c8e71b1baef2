-- +goose Up
CREATE TABLE push_devices (
  session_id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  device_token TEXT NOT NULL UNIQUE,
  platform TEXT NOT NULL,
  updated_at DATETIME NOT NULL
);
CREATE INDEX push_devices_user_id ON push_devices (user_id, session_id);

CREATE TABLE notifications (
  id TEXT PRIMARY KEY,
  payload_id TEXT NOT NULL,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  dog_id TEXT NOT NULL,
  outing_id TEXT NOT NULL,
  circle_id TEXT NOT NULL,
  neighbor_household_id TEXT NOT NULL,
  created_at DATETIME NOT NULL,
  expires_at DATETIME NOT NULL
);
CREATE INDEX notifications_payload_id ON notifications (payload_id);
CREATE INDEX notifications_expires_at ON notifications (expires_at);

CREATE TABLE deliveries (
  notification_id TEXT NOT NULL REFERENCES notifications ON DELETE CASCADE,
  session_id TEXT NOT NULL REFERENCES push_devices ON DELETE CASCADE,
  household_id TEXT NOT NULL,
  failure_count INTEGER NOT NULL,
  next_attempt_at DATETIME,
  PRIMARY KEY (notification_id, session_id)
) WITHOUT ROWID;
CREATE INDEX deliveries_session_id ON deliveries (session_id);
CREATE INDEX deliveries_next_attempt_at ON deliveries (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE nearby_alert_windows (
  household_id TEXT PRIMARY KEY REFERENCES households ON DELETE CASCADE,
  ends_at DATETIME NOT NULL
) WITHOUT ROWID;

-- +goose Down
DROP TABLE nearby_alert_windows;
DROP TABLE deliveries;
DROP TABLE notifications;
DROP TABLE push_devices;
