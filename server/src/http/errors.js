import { STATUS_CODES } from 'node:http';
import { describeDatabaseError } from '../database/openDatabase.js';

const RETRY_AFTER_SECONDS = 30;

export class HttpError extends Error {
  constructor(statusCode, message, options) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

/** Awaits a query, and turns its failure into a 503. */
export async function requireDatabase(query) {
  try {
    return await query;
  } catch (error) {
    throw new HttpError(503, 'The database is unavailable', { cause: error });
  }
}

/** Logs the route pattern and the cause only: a request's URL, body or address may identify a visitor. */
export function handleError(error, request, reply) {
  const statusCode = error.statusCode ?? 500;
  const route = request.routeOptions.url;
  if (statusCode === 500) request.log.error({ route, stack: error.stack }, 'Request failed');
  if (statusCode === 503) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    if (error.cause) {
      request.log.error({ route, cause: describeDatabaseError(error.cause) }, error.message);
    }
  }

  const message = statusCode === 500 ? STATUS_CODES[500] : error.message;
  reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

export function handleNotFound() {
  throw new HttpError(404, 'There is no such route');
}
