import * as v from 'valibot';

// The backend's calls, declared once for the app and the server. Each call
// carries the install's secret as `Authorization: Bearer <secret>`.

const text = v.pipe(v.string(), v.minLength(1), v.maxLength(512));

const host = v.object({
  apiUrl: v.string(),
  webUrl: v.string(),
  statusUrl: v.string(),
  isDemo: v.boolean(),
});

const credentials = v.object({
  token: text,
  refreshToken: v.nullable(text),
});
export type Credentials = v.InferOutput<typeof credentials>;

const accountRecord = v.object({
  id: v.string(),
  userId: v.number(),
  login: v.string(),
  avatarUrl: v.string(),
  host,
  addedAt: v.string(),
});
export type AccountRecord = v.InferOutput<typeof accountRecord>;

/** POST /auth/device. Times are in seconds. */
export const deviceReply = v.object({
  signInId: v.string(),
  userCode: v.string(),
  verificationUrl: v.string(),
  expiresIn: v.number(),
  interval: v.number(),
  isDemo: v.boolean(),
});
export type DeviceReply = v.InferOutput<typeof deviceReply>;

/** POST /auth/poll */
export const pollBody = v.object({signInId: text});
export const pollReply = v.variant('status', [
  v.object({status: v.literal('pending'), interval: v.number()}),
  v.object({status: v.literal('expired')}),
  v.object({status: v.literal('denied')}),
  v.object({status: v.literal('granted'), credentials, account: accountRecord}),
]);
export type PollReply = v.InferOutput<typeof pollReply>;

/** POST /auth/refresh. `denied` means that the refresh token is dead. */
export const refreshBody = v.object({accountId: text, refreshToken: text});
export const refreshReply = v.variant('status', [
  v.object({status: v.literal('denied')}),
  v.object({status: v.literal('granted'), credentials}),
]);
export type RefreshReply = v.InferOutput<typeof refreshReply>;

/** GET /accounts. DELETE /accounts/:id answers 204; a failure is `{message}`. */
export const accountsReply = v.object({accounts: v.array(accountRecord)});
