import { Hono } from 'hono';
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
  app.use(logRequest, setSecurityHeaders);
  app.route('/', apiRoutes);
  app.notFound(context => handleError(new ApiError('not_found'), context));
  app.onError(handleError);
  return app;
}
