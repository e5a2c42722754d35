/**
 * An HTTP client for `baseUrl`. `send` resolves to the envelope plus `status` and `headers`; the
 * verb methods resolve to `data` and throw on a failure.
 */
export function createApiClient(baseUrl, sessionToken?) {
  async function send(method, path, body?, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, ...(await response.json()) };
  }

  const createVerb = (method) => async (path, body?, headers?) => {
    const response = await send(method, path, body, headers);
    if (!response.success) throw new Error(`${method} ${path} failed: ${JSON.stringify(response)}`);
    return response.data;
  };

  return {
    send,
    get: createVerb('GET'),
    post: createVerb('POST'),
    put: createVerb('PUT'),
    patch: createVerb('PATCH'),
    delete: createVerb('DELETE'),
  };
}
