ALTER TABLE sessions ADD COLUMN renewed_at timestamptz NOT NULL DEFAULT now();
