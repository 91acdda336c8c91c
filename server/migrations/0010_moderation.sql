-- Moderation --------------------------------------------------------------------------------------

CREATE TYPE review_state AS ENUM ('pending', 'edit_requested', 'edited', 'approved', 'hidden');

CREATE SEQUENCE review_queue_order;

-- One row for each record that has ever received a flag.
CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  observation_id uuid UNIQUE REFERENCES observations ON DELETE CASCADE,
  annotation_id uuid UNIQUE REFERENCES annotations ON DELETE CASCADE,
  -- NULL until the flags first reach the threshold.
  state review_state,
  -- The curator's latest message to the owner.
  message text,
  -- A counter, because cursors expose it and a time could date an obscured record.
  queue_order bigint NOT NULL DEFAULT nextval('review_queue_order'),
  CONSTRAINT has_one_record CHECK (num_nonnulls(observation_id, annotation_id) = 1)
);
CREATE INDEX ON reviews (state, queue_order);

CREATE TABLE flags (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  -- Chosen by the client, so that a retry after an approval opens no new flag.
  id uuid NOT NULL,
  -- NULL for a visitor.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  is_by_curator boolean NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'resolved')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (review_id, id)
);
CREATE INDEX ON flags (user_id);
CREATE UNIQUE INDEX ON flags (review_id, user_id) WHERE state = 'open';
CREATE UNIQUE INDEX ON flags (review_id, reason) WHERE state = 'open' AND user_id IS NULL;

-- The log outlives the record and the curator's account.
CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  review_id uuid REFERENCES reviews ON DELETE SET NULL,
  record_kind record_kind NOT NULL,
  record_id uuid NOT NULL,
  curator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('approve', 'hide', 'unhide', 'request_edit')),
  message text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON moderation_actions (review_id);
CREATE INDEX ON moderation_actions (curator_id);

-- Identification ----------------------------------------------------------------------------------

CREATE TABLE species_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  observation_id uuid NOT NULL REFERENCES observations ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  is_by_owner boolean NOT NULL,
  species_key integer NOT NULL REFERENCES species (species_key),
  note text NOT NULL,
  -- Only the day is stored: a time could reveal when an obscured record was made.
  suggested_on date NOT NULL,
  UNIQUE (observation_id, user_id, species_key)
);
CREATE INDEX ON species_suggestions (user_id);
CREATE INDEX ON species_suggestions (species_key);

-- One row for each acceptance of a suggestion.
CREATE TABLE identifications (
  observation_id uuid NOT NULL REFERENCES observations ON DELETE CASCADE,
  -- 1 for the observation's first identification.
  ordinal integer NOT NULL,
  suggestion_id uuid NOT NULL REFERENCES species_suggestions ON DELETE CASCADE,
  -- NULL when the observation had no species.
  replaced_species_key integer REFERENCES species (species_key),
  accepted_by uuid REFERENCES users ON DELETE SET NULL,
  is_by_owner boolean NOT NULL,
  accepted_on date NOT NULL,
  PRIMARY KEY (observation_id, ordinal)
);
CREATE INDEX ON identifications (suggestion_id);
CREATE INDEX ON identifications (replaced_species_key);
CREATE INDEX ON identifications (accepted_by);
