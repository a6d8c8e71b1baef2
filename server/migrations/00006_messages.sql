-- +goose Up
CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  circle_id TEXT NOT NULL REFERENCES circles ON DELETE CASCADE,
  from_household_id TEXT REFERENCES households ON DELETE SET NULL,
  from_user_id TEXT REFERENCES users ON DELETE SET NULL,
  -- NULL addresses the whole circle, so SET NULL here would publish a direct message.
  to_household_id TEXT REFERENCES households ON DELETE CASCADE,
  template TEXT,
  text TEXT NOT NULL,
  created_at DATETIME NOT NULL
);
CREATE UNIQUE INDEX messages_circle_id ON messages (circle_id, created_at);
CREATE INDEX messages_to_household_id ON messages (to_household_id, circle_id, created_at, id);
CREATE INDEX messages_from_household_id ON messages (from_household_id, circle_id, created_at, id);
CREATE INDEX messages_from_user_id ON messages (from_user_id, circle_id);

CREATE TABLE hidden_messages (
  message_id TEXT NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (message_id, user_id)
) WITHOUT ROWID;
CREATE INDEX hidden_messages_user_id ON hidden_messages (user_id);

CREATE TABLE message_reports (
  message_id TEXT NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  circle_id TEXT NOT NULL,
  dismissed BOOLEAN NOT NULL,
  PRIMARY KEY (message_id, user_id)
) WITHOUT ROWID;
CREATE INDEX message_reports_user_id ON message_reports (user_id);
CREATE INDEX message_reports_open_circle_id ON message_reports (circle_id) WHERE NOT dismissed;

-- +goose Down
DROP TABLE message_reports;
DROP TABLE hidden_messages;
DROP TABLE messages;
