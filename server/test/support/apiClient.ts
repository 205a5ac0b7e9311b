/** A string or Buffer `body` is sent unchanged, so that tests can send malformed input. */
export function createApiClient(serverUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isRawBody = typeof body === "string" || Buffer.isBuffer(body);
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: isRawBody ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest("GET", path),
    post: (path: string, body?: unknown, headers?: object) =>
      sendRequest("POST", path, body, headers),
    put: (path: string, body?: unknown, headers?: object) =>
      sendRequest("PUT", path, body, headers),
    patch: (path: string, body?: unknown, headers?: object) =>
      sendRequest("PATCH", path, body, headers),
    delete: (path: string, headers?: object) => sendRequest("DELETE", path, undefined, headers),
  };
}
