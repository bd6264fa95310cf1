import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '@/package.json';
import type { Api } from '@/server/context';
import { assertBoundedKeyCounts } from './bodyShape';
import { sendError } from './errors';

const PREFLIGHT_CACHE_SECONDS = 86_400;

export async function registerPlugins(api: Api): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.addHook('preValidation', async ({ body }) => assertBoundedKeyCounts(body));

  await api.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Picked and downloaded files are blob: or data: URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // HSTS already forces https, and this directive would break a loopback http address.
        upgradeInsecureRequests: null,
      },
    },
  });
  // Any origin is safe: requests carry a bearer token and no cookies.
  await api.register(cors, { origin: '*', methods: ['GET', 'POST', 'DELETE'], maxAge: PREFLIGHT_CACHE_SECONDS });
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await api.register(multipart);
  await api.register(swagger, {
    openapi: {
      info: { title: 'Tallykin API', version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
}
