interface RequestOptions {
  method?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends a JSON request, by default a POST when it has a body, and throws on an error status. */
export async function sendJson<Result = void>(
  url: string,
  { body, method = body === undefined ? 'GET' : 'POST', headers }: RequestOptions = {},
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}
