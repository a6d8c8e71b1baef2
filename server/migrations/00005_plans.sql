-- +goose Up
CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  dog_id TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  household_id TEXT NOT NULL REFERENCES households ON DELETE CASCADE,
  start_time TEXT NOT NULL,
  duration_min INTEGER NOT NULL,
  repeat TEXT NOT NULL,
  date TEXT,
  created_by TEXT REFERENCES users ON DELETE SET NULL,
  next_reminder_at DATETIME,
  CHECK ((repeat = 'none') = (date IS NOT NULL))
);
CREATE INDEX plans_dog_id ON plans (dog_id);
CREATE INDEX plans_household_id ON plans (household_id);
CREATE INDEX plans_created_by ON plans (created_by);
CREATE INDEX plans_date ON plans (date) WHERE date IS NOT NULL;
CREATE INDEX plans_next_reminder_at ON plans (next_reminder_at) WHERE next_reminder_at IS NOT NULL;

-- +goose Down
DROP TABLE plans;
