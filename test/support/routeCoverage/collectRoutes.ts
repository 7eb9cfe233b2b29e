import {channel} from 'node:diagnostics_channel';

/** Calls `startServer`, and returns its server with every route that Fastify registered. A route's `name` is `METHOD /path`. */
export async function collectRoutes(startServer) {
  const routes = [];
  function observeInstance({fastify}) {
    fastify.addHook('onRoute', ({method, url, schema = {}, bodyLimit}) => {
      routes.push({
        name: `${method} ${url}`,
        method,
        path: url,
        bodyLimit: bodyLimit ?? fastify.initialConfig.bodyLimit,
        schemas: {
          params: schema.params,
          query: schema.querystring,
          body: schema.body,
        },
      });
    });
  }

  const initialization = channel('fastify.initialization');
  initialization.subscribe(observeInstance);
  try {
    const server = await startServer();
    // Fastify copies each GET route, with its hooks, as a HEAD route.
    return {server, routes: routes.filter(({method}) => method !== 'HEAD')};
  } finally {
    initialization.unsubscribe(observeInstance);
  }
}
