import { routePath } from 'hono/route';

/** Middleware that logs each request by its route pattern, since a path holds ids. */
export async function logRequest(context, next) {
  const startTime = performance.now();
  await next();
  context.var.dependencies.logger.log({
    level: 'http',
    message: `${context.req.method} ${routePath(context)}`,
    requestId: context.var.requestId,
    status: context.res.status,
    durationMs: Math.round(performance.now() - startTime),
  });
}
