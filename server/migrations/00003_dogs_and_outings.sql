-- +goose Up
-- One row per pair of households and circle that they share.
CREATE VIEW neighbors AS
SELECT own.household_id, other.household_id AS neighbor_id
FROM circle_members own
JOIN circle_members other ON other.circle_id = own.circle_id AND other.household_id <> own.household_id;

CREATE TABLE dogs (
  id TEXT PRIMARY KEY,
  household_id TEXT NOT NULL REFERENCES households ON DELETE CASCADE,
  name TEXT NOT NULL,
  notes TEXT NOT NULL,
  reactivity TEXT NOT NULL,
  ear_shape TEXT NOT NULL,
  coat TEXT NOT NULL,
  archived BOOLEAN NOT NULL,
  state TEXT NOT NULL,
  state_changed_at DATETIME NOT NULL,
  state_changed_by TEXT REFERENCES users ON DELETE SET NULL,
  expected_return_at DATETIME,
  latest_outing_id TEXT NOT NULL,
  created_at DATETIME NOT NULL,
  UNIQUE (id, household_id)
);
CREATE INDEX dogs_household_id_state ON dogs (household_id, state, state_changed_at);
CREATE INDEX dogs_state_changed_by ON dogs (state_changed_by);

CREATE TABLE trigger_links (
  id TEXT PRIMARY KEY,
  from_dog_id TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  to_dog_id TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  created_by TEXT REFERENCES users ON DELETE SET NULL,
  UNIQUE (from_dog_id, to_dog_id)
);
CREATE INDEX trigger_links_to_dog_id ON trigger_links (to_dog_id);
CREATE INDEX trigger_links_created_by ON trigger_links (created_by);

CREATE TABLE outings (
  id TEXT PRIMARY KEY,
  dog_id TEXT NOT NULL,
  household_id TEXT NOT NULL,
  started_at DATETIME NOT NULL,
  started_by TEXT REFERENCES users ON DELETE SET NULL,
  last_session_id TEXT NOT NULL,
  auto_return_min INTEGER NOT NULL,
  auto_return_at DATETIME NOT NULL,
  ended_at DATETIME,
  end_reason TEXT,
  mis_press BOOLEAN NOT NULL,
  overlap_overridden BOOLEAN NOT NULL,
  still_out_notified BOOLEAN NOT NULL,
  conflict_notified BOOLEAN NOT NULL,
  waiting_notified BOOLEAN NOT NULL,
  -- The indexes on dog_id are partial, so the cascade needs household_id to avoid a table scan.
  FOREIGN KEY (dog_id, household_id) REFERENCES dogs (id, household_id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX outings_open_dog_id ON outings (dog_id) WHERE ended_at IS NULL;
CREATE INDEX outings_open_auto_return_at ON outings (auto_return_at) WHERE ended_at IS NULL;
-- The last two columns let the expected return read no table rows, which lie on different pages.
CREATE INDEX outings_dog_id_ended_at ON outings (dog_id, end_reason, ended_at, started_at, mis_press)
  WHERE end_reason IS NOT NULL AND NOT mis_press;
CREATE INDEX outings_household_id_started_at ON outings (household_id, started_at, id);
CREATE INDEX outings_started_by ON outings (started_by);

-- One row per direction. other_outing_id has no foreign key, so that a household's history
-- stays the same when a neighbor's is deleted.
CREATE TABLE overlaps (
  outing_id TEXT NOT NULL REFERENCES outings ON DELETE CASCADE,
  other_outing_id TEXT NOT NULL,
  started_at DATETIME NOT NULL,
  PRIMARY KEY (outing_id, other_outing_id)
) WITHOUT ROWID;
CREATE INDEX overlaps_other_outing_id ON overlaps (other_outing_id);

-- +goose Down
DROP TABLE overlaps;
DROP TABLE outings;
DROP TABLE trigger_links;
DROP TABLE dogs;
DROP VIEW neighbors;
