import swagger from '@fastify/swagger';
import type { EndpointName } from '@gaugelark/core/api/calls';
import { ENDPOINTS, errorReplySchema, type Endpoint } from '@gaugelark/core/api/endpoints';
import { MAX_SYNC_RECORDS, syncEntrySchema } from '@gaugelark/core/api/sync';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';

const WHO = { anyone: 'For anyone.', member: 'For members.', manager: 'For managers.' };

/** The endpoint takes any entries, to refuse them one by one. Readers want the valid ones. */
const validSyncRequest = z.object({ records: z.array(syncEntrySchema).max(MAX_SYNC_RECORDS) });

export function documentation(name: EndpointName): FastifySchema {
  const { summary, access, params, query, body, reply }: Endpoint = ENDPOINTS[name];
  return {
    operationId: name,
    summary,
    description: WHO[access],
    security: access === 'anyone' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body: name === 'sync' ? validSyncRequest : body }),
    response: { 200: reply, default: errorReplySchema },
  };
}

/** Describes at `/openapi.json` every route that this scope gets from now on. */
export async function publishOpenApi(scope: FastifyInstance): Promise<void> {
  await scope.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gaugelark', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  let json: string | undefined;
  scope.get('/openapi.json', { schema: { hide: true } }, (_request, reply) => {
    reply.type('application/json').send((json ??= JSON.stringify(scope.swagger())));
  });
}
