import { readFileSync } from 'node:fs';
import { z } from '@hono/zod-openapi';
import { createRouter, defineRoute } from './defineRoute.js';

const resourcesSchema = z.array(
  z
    .object({
      id: z.string(),
      title: z.string(),
      summary: z.string(),
      url: z.url({ protocol: /^https$/ }),
      category: z.string(),
    })
    .openapi('Resource'),
);

const resources = resourcesSchema.parse(
  JSON.parse(
    readFileSync(new URL('../data/resources.json', import.meta.url), 'utf8'),
  ),
);

export const resourceRoutes = createRouter();

resourceRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/resources',
    operationId: 'listResources',
    tags: ['Resources'],
    summary: 'List the articles and organizations',
    result: z.object({ resources: resourcesSchema }),
  }),
  context => context.json({ resources }),
);
