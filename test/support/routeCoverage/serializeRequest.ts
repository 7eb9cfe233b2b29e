const NESTING_DEPTH = 20_000;

/** JSON that `JSON.stringify` cannot produce. A body holds the key where the text is to go. */
const RAW_JSON_BY_MARKER = {
  '<infinity>': '1e999',
  '<nested arrays>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<nested objects>': `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  '<prototype key>': '{"__proto__":{"role":"administrator"}}',
};

function serializeBody(body) {
  return JSON.stringify(body)?.replace(
    /"(<[a-z ]+>)"/g,
    (_match, marker) => RAW_JSON_BY_MARKER[marker],
  );
}

/** A lone surrogate becomes the invalid UTF-8 that encodes it. */
function encodeValue(value) {
  const text = String(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

/** Builds the options of `app.inject`. `payload` is sent as it is, in place of `body`. */
export function serializeRequest(route, request, callerHeaders) {
  const {
    params,
    query = {},
    body,
    payload = serializeBody(body),
    headers,
  } = request;
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeValue(params?.[name]),
  );
  const queryText = Object.entries(query)
    .flatMap(([name, values = []]) =>
      [values].flat().map(value => `${name}=${encodeValue(value)}`),
    )
    .join('&');
  const contentType = route.schemas.body
    ? 'application/json'
    : 'application/octet-stream';
  return {
    method: route.method,
    url: `${path}?${queryText}`,
    headers: {
      ...callerHeaders,
      ...(payload !== undefined && {'content-type': contentType}),
      ...headers,
    },
    payload,
  };
}
