import openApiDocument from '@/server/openapi.json';

const paths: Record<string, Record<string, { operationId: string }>> = openApiDocument.paths;

const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId }]) => ({
    name: operationId,
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  })),
);

/** Finds the API's operation for a request, with the request's path and query parameters. */
export function matchOperation(
  method: string,
  url: URL,
): { name: string; params: Record<string, string> } {
  for (const operation of OPERATIONS) {
    const match = operation.pattern.exec(url.pathname);
    if (match && operation.method === method.toLowerCase()) {
      const params = { ...match.groups, ...Object.fromEntries(url.searchParams) };
      return { name: operation.name, params };
    }
  }
  throw new Error(`openapi.json has no operation for ${method} ${url.pathname}.`);
}
