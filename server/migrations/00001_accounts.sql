-- +goose Up
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  email_verified BOOLEAN NOT NULL,
  password_hash TEXT,
  display_name TEXT NOT NULL,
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
  last_used_at DATETIME NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

-- +goose Down
DROP TABLE sessions;
DROP TABLE users;
