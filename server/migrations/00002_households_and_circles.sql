-- +goose Up
CREATE TABLE households (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  admin_user_id TEXT NOT NULL REFERENCES users,
  home_lat REAL NOT NULL,
  home_lng REAL NOT NULL,
  time_zone TEXT NOT NULL,
  invite_code TEXT NOT NULL UNIQUE,
  created_at DATETIME NOT NULL,
  profiles_version INTEGER NOT NULL DEFAULT (random()),
  dog_status_version INTEGER NOT NULL DEFAULT (random()),
  plans_version INTEGER NOT NULL DEFAULT (random()),
  messages_version INTEGER NOT NULL DEFAULT (random())
);
CREATE INDEX households_admin_user_id ON households (admin_user_id);

CREATE TABLE memberships (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  household_id TEXT NOT NULL REFERENCES households ON DELETE CASCADE,
  joined_at DATETIME NOT NULL
);
CREATE INDEX memberships_household_id ON memberships (household_id, user_id);

CREATE TABLE circles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  organizer_household_id TEXT NOT NULL REFERENCES households,
  invite_code TEXT NOT NULL UNIQUE,
  created_at DATETIME NOT NULL,
  profiles_version INTEGER NOT NULL DEFAULT (random()),
  dog_status_version INTEGER NOT NULL DEFAULT (random()),
  plans_version INTEGER NOT NULL DEFAULT (random()),
  messages_version INTEGER NOT NULL DEFAULT (random())
);
CREATE INDEX circles_organizer_household_id ON circles (organizer_household_id);

CREATE TABLE circle_members (
  circle_id TEXT NOT NULL REFERENCES circles ON DELETE CASCADE,
  household_id TEXT NOT NULL REFERENCES households ON DELETE CASCADE,
  joined_at DATETIME NOT NULL,
  PRIMARY KEY (circle_id, household_id)
);
CREATE INDEX circle_members_household_id ON circle_members (household_id, circle_id);

-- +goose Down
DROP TABLE circle_members;
DROP TABLE circles;
DROP TABLE memberships;
DROP TABLE households;
