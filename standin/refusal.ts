const GRAPHQL_TYPES: Record<number, string> = {
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
};

type Extras = {errors?: object[]; headers?: Record<string, string>};

/** An error from the host, which REST and GraphQL each put in their own form. */
export class Refusal extends Error {
  type: string;

  constructor(
    readonly status: number,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
    this.type = GRAPHQL_TYPES[status] ?? 'UNPROCESSABLE';
  }
}

export function found<T>(
  value: T | null | undefined | false,
  message = 'Not Found',
): T {
  if (!value) throw new Refusal(404, message);
  return value;
}

export function restError(
  status: number,
  message: string,
  {errors, headers}: Extras = {},
): Response {
  const documentation_url = 'https://docs.github.com/rest';
  return Response.json(
    {message, errors, documentation_url, status: String(status)},
    {status, headers},
  );
}
