CREATE TABLE emote_sets (
    source     text NOT NULL,
    scope      text NOT NULL,
    emotes     jsonb NOT NULL,
    badges     jsonb NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (source, scope)
);

CREATE INDEX emote_sets_expires_at ON emote_sets (expires_at);
