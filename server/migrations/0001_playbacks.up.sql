CREATE TABLE playbacks (
    id         text PRIMARY KEY,
    source     jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX playbacks_expires_at ON playbacks (expires_at);
