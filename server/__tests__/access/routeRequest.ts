/** Sends a case of the route table. `rawBody` and `rawQuery` replace the encoded body and query. */
export async function sendRouteCase(server, routeCase, { sessionToken }) {
  const { route, params, query, body, headers } = routeCase;
  const { rawBody = JSON.stringify(body), rawQuery = new URLSearchParams(query) } = routeCase;
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const response = await fetch(`${server.url}/api${path}?${rawQuery}`, {
    method,
    body: rawBody,
    headers: {
      'Content-Type': 'application/json',
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      ...headers,
    },
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text,
    ...(isJson && JSON.parse(text)),
  };
}

/** Every value nested in `container`, with its `keys` and its name in a field error. */
export function listFields(container, parentKeys = []) {
  if (typeof container !== 'object') return [];
  return Object.entries(container).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    const name = keys.join('.').replace(/\.(\d+)/g, '[$1]');
    return [{ keys, name, value }, ...listFields(value, keys)];
  });
}

/** A copy of `container` with `value` at `keys`. */
export function replaceField(container, [key, ...otherKeys], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(container), {
    [key]: replaceField(container[key], otherKeys, value),
  });
}
