import type {Client} from '@libsql/client';
import {type Context, Hono} from 'hono';

import {GrantCache} from 'server/auth/grantCache';
import {callerOf} from 'server/caller';
import {Accounts} from 'server/store/accounts';
import {SignIns, dropExpiredSignIns} from 'server/store/signIns';
import {
  type PollReply,
  type RefreshReply,
  pollBody,
  refreshBody,
} from 'src/domain/backendContract';

import {
  type PollResult,
  beginSignIn,
  pollSignIn,
  refreshTokens,
} from './deviceFlow';
import {
  type InstallEnv,
  createSignInLimiter,
  identifyInstall,
  limitBody,
  readBody,
} from './guards';
import {readUser} from './oauth';
import type {OAuthProvider} from './provider';

/** The five calls of `backendContract`. */
export function authRoutes(
  db: Client,
  providerFor: (c: Context) => OAuthProvider,
  trustProxy: boolean,
): Hono<InstallEnv> {
  const app = new Hono<InstallEnv>();
  const polls = new GrantCache<PollResult>();
  const refreshes = new GrantCache<RefreshReply>();
  const limitByInstall = createSignInLimiter(10, 10);
  // A high limit, since an office or a mobile network shares one address.
  const limitByAddress = createSignInLimiter(300, 60);

  app.use('/auth/*', identifyInstall, limitBody);
  app.use('/accounts/*', identifyInstall);

  app.post('/auth/device', async c => {
    await limitByInstall(c, c.var.install);
    await limitByAddress(c, callerOf(c, trustProxy).address);
    await dropExpiredSignIns(db);
    const signIns = new SignIns(db, c.var.install);
    return c.json(await beginSignIn(providerFor(c), signIns));
  });

  app.post('/auth/poll', async c => {
    const {install} = c.var;
    const {signInId} = await readBody(c, pollBody);
    const provider = providerFor(c);
    const progress = await polls.obtain(`${install} ${signInId}`, () =>
      pollSignIn(provider, new SignIns(db, install), signInId),
    );
    if (progress.status !== 'granted') return c.json(progress);

    // The browser may have been signed in as anyone, so ask whose token it is.
    const user = await readUser(provider, progress.credentials.token);
    const account = await new Accounts(db, install).save(provider.issuer, {
      userId: user.id,
      login: user.login,
      avatarUrl: user.avatar_url,
      host: provider.host,
    });
    return c.json({...progress, account} satisfies PollReply);
  });

  app.post('/auth/refresh', async c => {
    const {install} = c.var;
    const {accountId, refreshToken} = await readBody(c, refreshBody);
    const provider = providerFor(c);
    // A token never goes to a provider other than the one that issued it.
    if (!(await new Accounts(db, install).isFrom(provider.issuer, accountId))) {
      return c.json({status: 'denied'} satisfies RefreshReply);
    }
    return c.json(
      await refreshes.obtain(`${install} ${refreshToken}`, () =>
        refreshTokens(provider, refreshToken),
      ),
    );
  });

  app.get('/accounts', async c =>
    c.json({accounts: await new Accounts(db, c.var.install).list()}),
  );

  app.delete('/accounts/:id', async c =>
    (await new Accounts(db, c.var.install).remove(c.req.param('id')))
      ? c.body(null, 204)
      : c.json({message: 'No such account.'}, 404),
  );

  return app;
}
