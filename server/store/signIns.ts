import type {Client} from '@libsql/client';

import {hashSecret} from 'server/store/hashSecret';

/** `interval` is in seconds, the others in epoch milliseconds. */
type SignIn = {interval: number; polledAt: number; expiresAt: number};

/**
 * One install's sign-ins under way. A device code can be traded for a token, so
 * the app keeps it and the file holds only its hash.
 */
export class SignIns {
  constructor(
    private readonly db: Client,
    private readonly install: string,
  ) {}

  async save(deviceCode: string, signIn: SignIn): Promise<void> {
    await this.db.execute(
      `REPLACE INTO sign_ins (install, code, interval, polled_at, expires_at)
       VALUES (?, ?, ?, ?, ?)`,
      [
        this.install,
        hashSecret(deviceCode),
        signIn.interval,
        signIn.polledAt,
        Math.round(signIn.expiresAt),
      ],
    );
  }

  /** Finds nothing once the code has expired. */
  async find(deviceCode: string): Promise<SignIn | undefined> {
    const {rows} = await this.db.execute(
      'SELECT * FROM sign_ins WHERE install = ? AND code = ? AND expires_at > ?',
      [this.install, hashSecret(deviceCode), Date.now()],
    );
    return rows.map(row => ({
      interval: Number(row.interval),
      polledAt: Number(row.polled_at),
      expiresAt: Number(row.expires_at),
    }))[0];
  }
}

export async function dropExpiredSignIns(db: Client): Promise<void> {
  await db.execute('DELETE FROM sign_ins WHERE expires_at <= ?', [Date.now()]);
}
