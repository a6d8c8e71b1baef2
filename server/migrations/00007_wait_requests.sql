-- +goose Up
CREATE TABLE wait_requests (
  dog_id TEXT PRIMARY KEY REFERENCES dogs ON DELETE CASCADE,
  household_id TEXT NOT NULL REFERENCES households ON DELETE CASCADE,
  created_at DATETIME NOT NULL,
  expires_at DATETIME NOT NULL,
  status TEXT NOT NULL,
  turn_ends_at DATETIME
);
CREATE INDEX wait_requests_household_id ON wait_requests (household_id);
CREATE INDEX wait_requests_deadline ON wait_requests (coalesce(turn_ends_at, expires_at));

-- +goose Down
DROP TABLE wait_requests;
