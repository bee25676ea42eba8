// Shorthands for JSDoc comments, over the generated schema.d.ts. Only editors read them.
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type RequestBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

export type PathParameters<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { parameters: { path: infer Parameters } }
  ? Parameters
  : never;
