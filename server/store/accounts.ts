import type {Client, Row} from '@libsql/client';
import {randomUUID} from 'node:crypto';

import type {AccountRecord} from 'src/domain/backendContract';

type Profile = Omit<AccountRecord, 'id' | 'addedAt'>;

function toRecord(row: Row): AccountRecord {
  return {
    id: String(row.id),
    userId: Number(row.user_id),
    login: String(row.login),
    avatarUrl: String(row.avatar_url),
    host: JSON.parse(String(row.host)),
    addedAt: new Date(Number(row.added_at)).toISOString(),
  };
}

/** One install's account records. No query here can reach another's. */
export class Accounts {
  constructor(
    private readonly db: Client,
    private readonly install: string,
  ) {}

  /** Signing in again keeps the record's id and brings the rest up to date. */
  async save(issuer: string, profile: Profile): Promise<AccountRecord> {
    const {rows} = await this.db.execute(
      `INSERT INTO accounts
         (id, install, issuer, user_id, login, avatar_url, host, added_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (install, issuer, user_id) DO UPDATE SET
         login = excluded.login,
         avatar_url = excluded.avatar_url,
         host = excluded.host
       RETURNING *`,
      [
        randomUUID(),
        this.install,
        issuer,
        profile.userId,
        profile.login,
        profile.avatarUrl,
        JSON.stringify(profile.host),
        Date.now(),
      ],
    );
    return toRecord(rows[0]!);
  }

  async list(): Promise<AccountRecord[]> {
    const {rows} = await this.db.execute(
      'SELECT * FROM accounts WHERE install = ? ORDER BY added_at, rowid',
      [this.install],
    );
    return rows.map(toRecord);
  }

  async isFrom(issuer: string, id: string): Promise<boolean> {
    const {rows} = await this.db.execute(
      'SELECT 1 FROM accounts WHERE install = ? AND issuer = ? AND id = ?',
      [this.install, issuer, id],
    );
    return rows.length > 0;
  }

  /** Says whether there was such a record. */
  async remove(id: string): Promise<boolean> {
    const {rowsAffected} = await this.db.execute(
      'DELETE FROM accounts WHERE install = ? AND id = ?',
      [this.install, id],
    );
    return rowsAffected > 0;
  }
}
