-- +goose Up
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  email_verified BOOLEAN NOT NULL,
  password_hash TEXT,
  display_name TEXT NOT NULL,
  push_enabled BOOLEAN NOT NULL,
  time_zone TEXT NOT NULL,
  quiet_start TEXT,
  quiet_end TEXT,
  auto_return_min INTEGER NOT NULL,
  notify_nearby BOOLEAN NOT NULL,
  notify_messages BOOLEAN NOT NULL,
  notify_plans BOOLEAN NOT NULL,
  membership_end_reason TEXT,
  created_at DATETIME NOT NULL,
  profiles_version INTEGER NOT NULL DEFAULT (random()),
  dog_status_version INTEGER NOT NULL DEFAULT (random()),
  plans_version INTEGER NOT NULL DEFAULT (random()),
  messages_version INTEGER NOT NULL DEFAULT (random())
);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at DATETIME NOT NULL,
  last_used_at DATETIME NOT NULL,
  password_reset_until DATETIME
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_last_used_at ON sessions (last_used_at);

CREATE TABLE email_codes (
  email TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  expires_at DATETIME NOT NULL
);

CREATE TABLE rate_limit_events (
  counter_key TEXT NOT NULL,
  expires_at DATETIME NOT NULL
);
CREATE INDEX rate_limit_events_counter_key ON rate_limit_events (counter_key, expires_at);

-- +goose Down
DROP TABLE rate_limit_events;
DROP TABLE email_codes;
DROP TABLE sessions;
DROP TABLE users;
