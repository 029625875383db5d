/** A request that the service turns down, with the status and `error` text that it answers. */
export class Refusal extends Error {
  constructor(
    readonly status: 401 | 403 | 404 | 422 | 429,
    message: string,
  ) {
    super(message);
  }
}

export const invalid = (reason: string) => new Refusal(422, reason);

export const notFound = () => new Refusal(404, 'Not found');

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw notFound();
  return record;
}
