-- Deleting a row deletes everything that the server stores about the account.
CREATE TABLE accounts (
    id         text PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- The account's OAuth grant from Twitch. It exists while any device is signed in.
CREATE TABLE grants (
    account_id       text PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    encrypted_tokens bytea NOT NULL,
    display_name     text NOT NULL,
    -- Empty unless SMTP is configured.
    email            text NOT NULL,
    locked_until     timestamptz NOT NULL DEFAULT '-infinity',
    validated_at     timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX grants_validated_at ON grants (validated_at);

CREATE TABLE sessions (
    id                 text PRIMARY KEY,
    account_id         text NOT NULL REFERENCES grants ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    created_at         timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sessions_account_id ON sessions (account_id);

-- The outbox of the "sign-in expired" mail.
CREATE TABLE expiry_notices (
    account_id   text PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    display_name text NOT NULL,
    email        text NOT NULL,
    send_at      timestamptz NOT NULL DEFAULT now(),
    created_at   timestamptz NOT NULL DEFAULT now()
);
