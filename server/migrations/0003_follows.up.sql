-- Follows and unfollows made in the app, which Twitch does not let a third party change.
CREATE TABLE channel_overrides (
    account_id  text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    channel_id  text NOT NULL,
    is_followed boolean NOT NULL,
    changed_at  timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, channel_id)
);

CREATE TABLE game_follows (
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    game_id    text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, game_id)
);

CREATE TABLE channel_mutes (
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    channel_id text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, channel_id)
);
