import {fetchTokenOwner} from 'src/apis/github/tokenOwner';
import type {Grant} from 'src/domain/account';
import type {Host} from 'src/domain/config';
import {RequestError, toFailure} from 'src/domain/failure';
import {
  scopeRefusal,
  scopeWarning,
  tokenIn,
  tokenRefusal,
} from 'src/domain/token';

const UNKNOWN =
  'GitHub does not accept this token. It may be incomplete, expired or revoked.';

function refuseIf(message: string | null): void {
  if (message) throw new RequestError({kind: 'rejected', message});
}

/** Checks a pasted token with its host, or throws why it cannot be used. */
export async function tokenGrant(host: Host, pasted: string): Promise<Grant> {
  const token = tokenIn(pasted);
  refuseIf(tokenRefusal(token));
  const {profile, scopes} = await fetchTokenOwner(host, token).catch(
    (error: unknown) => {
      refuseIf(toFailure(error).kind === 'signedOut' ? UNKNOWN : null);
      throw error;
    },
  );
  refuseIf(scopes && scopeRefusal(scopes));
  return {
    host,
    profile,
    credentials: {token, refreshToken: null},
    recordId: null,
    warning: (scopes && scopeWarning(scopes)) ?? undefined,
  };
}
