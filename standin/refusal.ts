const GRAPHQL_TYPES: Record<number, string> = {
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
};

/** A "no" from the host, which REST and GraphQL each put in their own form. */
export class Refusal extends Error {
  type: string;

  constructor(
    readonly status: number,
    message: string,
    readonly errors?: object[],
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
  {errors, headers}: {errors?: object[]; headers?: Record<string, string>} = {},
): Response {
  const documentation_url = 'https://docs.github.com/rest';
  return Response.json(
    {message, errors, documentation_url, status: String(status)},
    {status, headers},
  );
}
