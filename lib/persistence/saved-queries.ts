import { QueryStatus } from '@reduxjs/toolkit/query';
import * as v from 'valibot';

import type { api } from '@/lib/api';
import type { ApiState } from '@/lib/api/base-api';
import * as schemas from '@/lib/api/generated/schemas';

import { ACTIVATION_FIELDS } from './activation-storage';
import { parseJson } from './parse-json';

type CachedQuery = NonNullable<ApiState['queries'][string]>;

/** The responses that the phone keeps, each with the schema that it must match on load. */
const RESPONSE_SCHEMAS: Record<string, v.GenericSchema> = {
  creditHistoryPages: createPagesSchema(schemas.vCreditHistory),
  getAlertSettings: schemas.vGetAlertSettingsResponse,
  getConfig: schemas.vGetConfigResponse,
  getDailyUsage: schemas.vGetDailyUsageResponse,
  getMe: schemas.vGetMeResponse,
  getOrder: schemas.vGetOrderResponse,
  getReferralSummary: schemas.vGetReferralSummaryResponse,
  listCompanions: schemas.vListCompanionsResponse,
  listDestinations: schemas.vListDestinationsResponse,
  listEsims: schemas.vListEsimsResponse,
  listOrders: schemas.vListOrdersResponse,
  listPlans: schemas.vListPlansResponse,
  notificationPages: createPagesSchema(schemas.vNotificationPage),
  orderPages: createPagesSchema(schemas.vOrderList),
} satisfies Partial<Record<keyof typeof api.endpoints, v.GenericSchema>>;

const MAX_SAVED_QUERIES_PER_ENDPOINT = 40;

// Saved as null. The links hold tokens, and are of no use without a connection.
const SECRET_FIELDS = new Set([...ACTIVATION_FIELDS, 'claimUrl', 'paymentUrl', 'receiptUrl']);

const SavedQuerySchema = v.object({
  endpointName: v.string(),
  args: v.optional(v.unknown()),
  fetchedAt: v.number(),
  data: v.unknown(),
});

const PagesSchema = createPagesSchema(v.unknown());
const EsimIdsSchema = v.object({ items: v.array(v.looseObject({ id: v.string() })) });

function createPagesSchema(pageSchema: v.GenericSchema) {
  return v.object({ pages: v.array(pageSchema), pageParams: v.array(v.nullable(v.string())) });
}

/** Returns the cache keys and entries to keep: the most recent responses of each endpoint. */
export function selectQueriesToSave(queries: ApiState['queries']): [string, CachedQuery][] {
  const entries = Object.entries(queries)
    .filter((entry): entry is [string, CachedQuery] => entry[1]?.data !== undefined)
    .sort(([, first], [, second]) => getFetchTime(second) - getFetchTime(first));
  return Object.keys(RESPONSE_SCHEMAS).flatMap((endpointName) =>
    entries
      .filter(([, query]) => query.endpointName === endpointName)
      .slice(0, MAX_SAVED_QUERIES_PER_ENDPOINT),
  );
}

function getFetchTime(query: CachedQuery): number {
  return query.fulfilledTimeStamp ?? 0;
}

export function serializeQuery(query: CachedQuery): string {
  const { endpointName, originalArgs, data } = query;
  const savedQuery = {
    endpointName,
    args: originalArgs,
    fetchedAt: getFetchTime(query),
    data: v.is(PagesSchema, data) ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data,
  };
  return JSON.stringify(savedQuery, (key, value) => (SECRET_FIELDS.has(key) ? null : value));
}

function restoreActivations(data: unknown, activations: Map<string, object>): unknown {
  return v.is(EsimIdsSchema, data)
    ? { items: data.items.map((esim) => ({ ...esim, ...activations.get(esim.id) })) }
    : data;
}

/** Returns the cache entry for `text`, or undefined when it is not a valid saved response. */
export function deserializeQuery(
  text: string | null,
  activations: Map<string, object>,
): CachedQuery | undefined {
  const savedQuery = parseJson(SavedQuerySchema, text);
  if (!savedQuery) {
    return undefined;
  }
  const { endpointName, args, fetchedAt } = savedQuery;
  const schema = RESPONSE_SCHEMAS[endpointName];
  const data =
    endpointName === 'listEsims'
      ? restoreActivations(savedQuery.data, activations)
      : savedQuery.data;
  if (!schema || !v.is(schema, data)) {
    return undefined;
  }
  return {
    status: QueryStatus.fulfilled,
    endpointName,
    requestId: 'restored',
    originalArgs: args,
    startedTimeStamp: fetchedAt,
    fulfilledTimeStamp: fetchedAt,
    data,
    error: undefined,
  } as CachedQuery;
}
