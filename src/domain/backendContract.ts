import * as z from 'zod/mini';

// The backend's calls, declared once for the app and the server. Each call
// carries the install's secret as `Authorization: Bearer <secret>`.

const text = z.string().check(z.minLength(1), z.maxLength(512));

const host = z.object({
  apiUrl: z.string(),
  webUrl: z.string(),
  statusUrl: z.string(),
  isDemo: z.boolean(),
});

const credentials = z.object({
  token: text,
  refreshToken: z.nullable(text),
});
export type Credentials = z.infer<typeof credentials>;

const accountRecord = z.object({
  id: z.string(),
  userId: z.number(),
  login: z.string(),
  avatarUrl: z.string(),
  host,
  addedAt: z.string(),
});
export type AccountRecord = z.infer<typeof accountRecord>;

/** POST /auth/device. Times are in seconds. */
export const deviceReply = z.object({
  signInId: z.string(),
  userCode: z.string(),
  verificationUrl: z.string(),
  expiresIn: z.number(),
  interval: z.number(),
  isDemo: z.boolean(),
});
export type DeviceReply = z.infer<typeof deviceReply>;

/** POST /auth/poll */
export const pollBody = z.object({signInId: text});
export const pollReply = z.discriminatedUnion('status', [
  z.object({status: z.literal('pending'), interval: z.number()}),
  z.object({status: z.literal('expired')}),
  z.object({status: z.literal('denied')}),
  z.object({status: z.literal('granted'), credentials, account: accountRecord}),
]);
export type PollReply = z.infer<typeof pollReply>;

/** POST /auth/refresh. `denied` means that the refresh token is dead. */
export const refreshBody = z.object({accountId: text, refreshToken: text});
export const refreshReply = z.discriminatedUnion('status', [
  z.object({status: z.literal('denied')}),
  z.object({status: z.literal('granted'), credentials}),
]);
export type RefreshReply = z.infer<typeof refreshReply>;

/** GET /accounts. DELETE /accounts/:id answers 204; a failure is `{message}`. */
export const accountsReply = z.object({accounts: z.array(accountRecord)});
