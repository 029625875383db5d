export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

/**
 * `fetch`, past the platform's own cache: it could serve stale replies and outlive a sign-out.
 * A redirect rejects.
 */
export type Http = (url: string, request: HttpRequest) => Promise<Response>;
