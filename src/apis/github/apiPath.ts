import {FAILURES, RequestError} from 'src/domain/failure';

/** A template tag that escapes each segment of the values put in a path. */
export function apiPath(
  fixed: TemplateStringsArray,
  ...values: (string | number)[]
): string {
  const escaped = values.map(value => {
    const segments = String(value).split('/');
    // Even when escaped, "." and ".." would lead to another path.
    if (segments.some(segment => segment === '.' || segment === '..')) {
      throw new RequestError(FAILURES.notFound);
    }
    return segments.map(encodeURIComponent).join('/');
  });
  return String.raw(fixed, ...escaped);
}
