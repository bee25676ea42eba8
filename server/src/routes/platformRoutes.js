import { z } from '@hono/zod-openapi';
import { pingDatabase } from '../repositories/queries.js';
import { createRouter, defineRoute } from './defineRoute.js';

const ANDROID_RELATIONS = [
  'delegate_permission/common.handle_all_urls',
  'delegate_permission/common.get_login_creds',
];

export const platformRoutes = createRouter();

platformRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    tags: ['Platform'],
    summary: 'Check that the process can query the database',
    isPublic: true,
    result: z.object({ status: z.literal('ok') }),
    errors: ['service_unavailable'],
  }),
  async context => {
    await pingDatabase(context.var.dependencies);
    return context.json({ status: 'ok' });
  },
);

platformRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/health/reachability',
    operationId: 'checkReachability',
    tags: ['Platform'],
    summary: 'Answer the phone’s connectivity probe, by GET or HEAD',
    isPublic: true,
  }),
  context => context.body(null, 204),
);

platformRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAppSiteAssociation',
    tags: ['Platform'],
    summary: 'List the iOS apps that may use this domain’s passkeys',
    isPublic: true,
    result: z.object({
      webcredentials: z.object({ apps: z.array(z.string()) }),
    }),
  }),
  context =>
    context.json({
      webcredentials: { apps: context.var.dependencies.config.appleAppIds },
    }),
);

platformRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssetLinks',
    tags: ['Platform'],
    summary: 'List the Android apps that may use this domain’s passkeys',
    isPublic: true,
    result: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.literal('android_app'),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
  context => {
    const { androidPackageName, androidCertificateFingerprints } =
      context.var.dependencies.config;
    const statement = {
      relation: ANDROID_RELATIONS,
      target: {
        namespace: 'android_app',
        package_name: androidPackageName,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    };
    return context.json(
      androidCertificateFingerprints.length > 0 ? [statement] : [],
    );
  },
);
