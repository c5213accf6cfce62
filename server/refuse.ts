import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** An error that is answered as `{ "error": message }`. The message never quotes a user's text. */
export const refuse = (status: ContentfulStatusCode, message: string): HTTPException =>
  new HTTPException(status, { message });
