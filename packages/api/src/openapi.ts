import { type, type Type } from 'arktype';
import { splitRouteName } from './route-types.ts';
import { errorReply, needsSession, routes, type Route } from './routes/index.ts';

/** By media type. Only JSON has a schema. */
export type Content = Record<string, { schema?: object }>;

export interface Operation {
  summary: string;
  description: string;
  tags: string[];
  security: object[];
  parameters: { name: string; in: 'path' | 'query'; required: boolean; schema: unknown }[];
  requestBody?: { required: true; content: Content };
  responses: Record<string, { description: string; content?: Content }>;
}

export interface ApiDescription {
  openapi: string;
  info: { title: string; version: string; description: string };
  components: object;
  paths: Record<string, Record<string, Operation>>;
}

const INTRODUCTION =
  'Ask for a code with POST /api/sign-in, trade it for a token with POST /api/sessions, and send that as "Authorization: Bearer <token>". Bodies are JSON, and unknown keys are refused.';

const WHO_MAY: Record<Route['access'], string> = {
  public: 'Needs no session.',
  member: 'Needs a session.',
  editor: "Needs an editor's session.",
  signed: 'Needs no session, only the signed URL that another route gave.',
};

// A path belongs to the first topic that it matches.
const TOPICS = Object.entries({
  Editors: /^\/api\/editor\//,
  'Sign-in': /^\/api\/(sign-in|sessions)/,
  Account: /^\/api\/(me\b|accounts|onboarding|export|unsubscribe)/,
  Journeys: /^\/api\/(journeys|invitations|calendars)/,
  Photos: /^\/api\/(uploads|photos|media)/,
  Community: /^\/api\/(feed|posts|comments|users|suggestions|goals|reports)/,
  Notifications: /^\/api\/(notifications|device-token)/,
  Library: /^\/api\/(content|quotes)/,
});

function topicOf(path: string): string {
  return TOPICS.find(([, pattern]) => pattern.test(path))?.[0] ?? 'General';
}

// JSON Schema cannot express our own checks, so it describes the type beneath them.
const jsonSchema = (schema: Type): object =>
  schema.toJsonSchema({ dialect: null, fallback: ({ base }) => base });

const json = (schema: Type): Content => ({ 'application/json': { schema: jsonSchema(schema) } });

const signedQuery = type({ key: 'string', expires: 'string', signature: 'string' });

function parameters(place: 'path' | 'query', schema: Type | undefined): Operation['parameters'] {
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

function success({ reply, image, document }: Route): Operation['responses'] {
  const mediaType = image === 'out' ? 'image/jpeg' : document;
  if (mediaType) return { 200: { description: 'Done', content: { [mediaType]: {} } } };
  return reply
    ? { 200: { description: 'Done', content: json(reply) } }
    : { 204: { description: 'Done' } };
}

function operation(route: Route, path: string): Operation {
  const { summary, access, params, body, image } = route;
  const query = access === 'signed' ? signedQuery : route.query;
  return {
    summary,
    description: WHO_MAY[access],
    tags: [topicOf(path)],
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
export function describeApi(version: string): ApiDescription {
  const paths: ApiDescription['paths'] = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const { method, path } = splitRouteName(name);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operation(route, path);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Home Tidying Organizer', version, description: INTRODUCTION },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
