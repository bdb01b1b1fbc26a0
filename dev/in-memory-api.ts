import type { generatedApi } from '@/lib/api/generated/endpoints';

import { createDefaultResponses } from './fixtures/default-responses';
import { matchOperation } from './openapi-operations';

type Endpoints = (typeof generatedApi)['endpoints'];

export type OperationName = keyof Endpoints;

export interface ApiRequest {
  /** The path and query parameters. */
  params: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

type ResponseBody<Name extends OperationName> = Endpoints[Name]['Types']['ResultType'];

export type Responses = {
  [Name in OperationName]?: ResponseBody<Name> | ((request: ApiRequest) => ResponseBody<Name>);
};

export type Failure = 'timeout' | 'unreachable';
export type Outcome = { status: number; body: unknown } | Failure;
export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

/** A stand-in for the server that answers with fixtures. It holds no business rules. */
export function createInMemoryApi() {
  const handlers = new Map<string, (request: ApiRequest) => Outcome>();
  const delays = new Map<string, Promise<void>>();
  const requests: (ApiRequest & { name: string })[] = [];
  let isReachable = true;

  /** Sets the answers of the named operations. */
  function respond(responses: Responses): void {
    for (const [name, response] of Object.entries(responses)) {
      handlers.set(name, (request) => ({
        status: 200,
        body: (typeof response === 'function' ? response(request) : response) ?? null,
      }));
    }
  }

  /** Makes an operation answer with an error. */
  function refuse(
    name: OperationName,
    status: number,
    body: { code: string; message: string } & Record<string, unknown>,
  ): void {
    handlers.set(name, () => ({ status, body }));
  }

  /** Makes an operation give no answer. */
  function fail(name: OperationName, failure: Failure): void {
    handlers.set(name, () => failure);
  }

  /** Delays an operation's answers until the returned function is called. */
  function delay(name: OperationName): () => void {
    let release = () => {};
    delays.set(name, new Promise((resolve) => (release = resolve)));
    return release;
  }

  function setReachable(value: boolean): void {
    isReachable = value;
  }

  function getRequests(name: OperationName): ApiRequest[] {
    return requests.filter((request) => request.name === name);
  }

  async function handleRequest(
    method: string,
    url: string,
    { headers, body }: Omit<ApiRequest, 'params'>,
  ): Promise<Outcome> {
    if (!isReachable) {
      return 'unreachable';
    }
    const { name, params } = matchOperation(method, new URL(url));
    const request = { name, params, headers, body };
    requests.push(request);
    await delays.get(name);
    const message = `The in-memory API has no response for ${name}.`;
    return handlers.get(name)?.(request) ?? { status: 501, body: { code: 'no_fixture', message } };
  }

  respond(createDefaultResponses());
  return { respond, refuse, fail, delay, setReachable, getRequests, handleRequest };
}
