import type { Context } from 'hono';
import type { Grant, Service } from '../service/service';

/** The routes are built once, and each request brings the service that it is for. */
export interface Api {
  Bindings: Service;
  Variables: Grant & { token: string };
}

export type ApiContext = Context<Api>;
