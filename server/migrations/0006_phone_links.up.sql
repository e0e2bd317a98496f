CREATE TABLE phone_links (
    id             text PRIMARY KEY,
    field          text NOT NULL,
    -- Null until a phone claims the link.
    phone_key_hash bytea,
    -- The replica that holds the TV's socket keeps renewing this.
    expires_at     timestamptz NOT NULL
);
