import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import { ApiError } from './errors.js';
import { handleError } from './middlewares/handleError.js';
import { logRequest } from './middlewares/logRequest.js';
import { setSecurityHeaders } from './middlewares/setSecurityHeaders.js';
import { apiRoutes } from './routes/index.js';

/**
 * Returns the Hono app.
 *
 * @param {object} dependencies `{database, mailer, emailOutbox, pushGateway, clock, config, logger}`.
 * Services take this object as their first parameter.
 */
export function createApp(dependencies) {
  const app = new Hono();
  app.use((context, next) => {
    context.set('dependencies', dependencies);
    return next();
  });
  // Without a header name the middleware ignores a client's own id, which would reach the log.
  app.use(requestId({ headerName: '' }), logRequest, setSecurityHeaders);
  app.route('/', apiRoutes);
  app.notFound(context => handleError(new ApiError('not_found'), context));
  app.onError(handleError);
  return app;
}
