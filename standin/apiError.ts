const GRAPHQL_TYPES: Record<number, string> = {
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
};

type ErrorDetails = {errors?: object[]; headers?: Record<string, string>};

/** An error from the host, which REST and GraphQL each put in their own form. */
export class ApiError extends Error {
  type: string;

  constructor(
    readonly status: number,
    message: string,
    readonly extras: ErrorDetails = {},
  ) {
    super(message);
    this.type = GRAPHQL_TYPES[status] ?? 'UNPROCESSABLE';
  }
}

export function orNotFound<T>(
  value: T | null | undefined | false,
  message = 'Not Found',
): T {
  if (!value) throw new ApiError(404, message);
  return value;
}

export function restError(
  status: number,
  message: string,
  {errors, headers}: ErrorDetails = {},
): Response {
  const documentation_url = 'https://docs.github.com/rest';
  return Response.json(
    {message, errors, documentation_url, status: String(status)},
    {status, headers},
  );
}
