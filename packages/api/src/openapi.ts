import { type, type Type } from 'arktype';
import { splitRouteName } from './route-types.ts';
import { errorReply, needsSession, routes, type Route } from './routes/index.ts';

// JSON Schema cannot express our own checks, so it describes the type beneath them.
const jsonSchema = (schema: Type): object =>
  schema.toJsonSchema({ dialect: null, fallback: ({ base }) => base });

const json = (schema: Type): object => ({ 'application/json': { schema: jsonSchema(schema) } });

const signedQuery = type({ key: 'string', expires: 'string', signature: 'string' });

function parameters(place: 'path' | 'query', schema: Type | undefined): object[] {
  const described: { properties?: object; required?: string[] } = schema
    ? jsonSchema(schema.in)
    : {};
  return Object.entries(described.properties ?? {}).map(([name, value]: [string, unknown]) => ({
    name,
    in: place,
    required: described.required?.includes(name) ?? false,
    schema: value,
  }));
}

function success({ reply, image, document }: Route): object {
  const mediaType = image === 'out' ? 'image/jpeg' : document;
  if (mediaType) return { 200: { description: 'Done', content: { [mediaType]: {} } } };
  return reply
    ? { 200: { description: 'Done', content: json(reply) } }
    : { 204: { description: 'Done' } };
}

function operation(route: Route): object {
  const { summary, access, params, body, image } = route;
  const query = access === 'signed' ? signedQuery : route.query;
  return {
    summary,
    security: needsSession(route) ? [{ session: [] }] : [],
    parameters: [...parameters('path', params), ...parameters('query', query)],
    ...(body && { requestBody: { required: true, content: json(body.in) } }),
    ...(image === 'in' && { requestBody: { required: true, content: { '*/*': {} } } }),
    responses: {
      ...success(route),
      default: { description: 'Refused', content: json(errorReply) },
    },
  };
}

/** The OpenAPI 3.1 description of every route. */
export function describeApi(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const { method, path } = splitRouteName(name);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Home Tidying Organizer', version },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
