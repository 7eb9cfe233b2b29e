import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';

const ROUTE_OPTIONS = {
  config: {access: 'public'},
  schema: {hide: true},
} as const;

function buildContentSecurityPolicy(mapTileUrl = ''): string {
  const tileOrigin = mapTileUrl.match(/^https?:\/\/[^/]+/)?.[0] ?? '';
  return [
    "default-src 'self'",
    // Emotion and Leaflet write inline styles.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: ${tileOrigin.replace('{s}', '*')}`.trim(),
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export async function registerBackofficeFileRoutes(
  app: FastifyInstance,
  {settings}: ServerContext,
): Promise<void> {
  if (!settings.backofficeDirectory) {
    return;
  }
  const root = path.resolve(settings.backofficeDirectory);
  const policy = buildContentSecurityPolicy(settings.mapTileUrl);

  await app.register(async scope => {
    // The directory may be created after start-up.
    await scope.register(fastifyStatic, {
      root,
      serve: false,
      suppressWarning: true,
    });
    scope.get('/admin', ROUTE_OPTIONS, (_request, reply) =>
      reply.redirect('/admin/'),
    );
    scope.get('/admin/', ROUTE_OPTIONS, (_request, reply) =>
      reply
        .header('content-security-policy', policy)
        .header('referrer-policy', 'strict-origin')
        .sendFile('index.html'),
    );
    scope.get<{Params: {fileName: string}}>(
      '/admin/assets/:fileName',
      ROUTE_OPTIONS,
      (request, reply) =>
        reply.sendFile(request.params.fileName, path.join(root, 'assets'), {
          maxAge: '1y',
          immutable: true,
        }),
    );
  });
}
