-- A sample of version 1. Never edit it: every later version must open it.
PRAGMA user_version = 1;
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  install TEXT NOT NULL,
  issuer TEXT NOT NULL,
  user_id INTEGER NOT NULL,
  login TEXT NOT NULL,
  avatar_url TEXT NOT NULL,
  host TEXT NOT NULL,
  added_at INTEGER NOT NULL,
  UNIQUE (install, issuer, user_id)
) STRICT;
CREATE TABLE sign_ins (
  install TEXT NOT NULL,
  code TEXT NOT NULL,
  interval REAL NOT NULL,
  polled_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL,
  PRIMARY KEY (install, code)
) STRICT;
INSERT INTO accounts VALUES (
  '6f1c1f0e-3b0a-4c56-9d53-0c5a1e7b2d41',
  '6c4617f699f19ed15db8dd694ebed9e656ac0c5120ab44422ead8a11c2065560',
  'https://github.com',
  4200000001,
  'sample',
  'https://avatars.githubusercontent.com/u/4200000001',
  '{"apiUrl":"https://api.github.com","webUrl":"https://github.com","statusUrl":"https://www.githubstatus.com/api/v2/status.json","isDemo":false}',
  1798761600000
);
-- Dated 2100, so that it is still under way.
INSERT INTO sign_ins VALUES (
  '6c4617f699f19ed15db8dd694ebed9e656ac0c5120ab44422ead8a11c2065560',
  '65c377479216c2be3674b0fb9e320769a10f7ca83a251432495874015475288d',
  10,
  4102444800000,
  4102445700000
);
