import { baseApi as api } from "../base-api";
export const addTagTypes = [
  "esims",
  "orders",
  "companions",
  "catalog",
  "me",
  "credit",
  "notifications",
  "alertSettings",
  "config",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listEsims: build.query<ListEsimsApiResponse, ListEsimsApiArg>({
        query: () => ({ url: `/v1/esims` }),
        providesTags: ["esims"],
      }),
      listPastPlans: build.query<ListPastPlansApiResponse, ListPastPlansApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/esims/${encodeURIComponent(String(queryArg.esimId))}/past-plans`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["esims"],
        },
      ),
      markEsimInstalled: build.mutation<
        MarkEsimInstalledApiResponse,
        MarkEsimInstalledApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/esims/${encodeURIComponent(String(queryArg.esimId))}/installation`,
          method: "POST",
          body: queryArg.markInstalledRequest,
        }),
        invalidatesTags: ["esims", "orders", "companions"],
      }),
      replaceEsimProfile: build.mutation<
        ReplaceEsimProfileApiResponse,
        ReplaceEsimProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/esims/${encodeURIComponent(String(queryArg.esimId))}/replacements`,
          method: "POST",
          body: queryArg.replaceProfileRequest,
        }),
        invalidatesTags: ["esims"],
      }),
      getDailyUsage: build.query<GetDailyUsageApiResponse, GetDailyUsageApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/plan-instances/${encodeURIComponent(String(queryArg.planInstanceId))}/daily-usage`,
            params: {
              timeZone: queryArg.timeZone,
              dayCount: queryArg.dayCount,
            },
          }),
          providesTags: ["esims"],
        },
      ),
      getTopUpOptions: build.query<
        GetTopUpOptionsApiResponse,
        GetTopUpOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/plan-instances/${encodeURIComponent(String(queryArg.planInstanceId))}/top-up-options`,
        }),
        providesTags: ["esims", "catalog"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/auth/codes`,
          method: "POST",
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: [],
      }),
      createSession: build.mutation<
        CreateSessionApiResponse,
        CreateSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/auth/sessions`,
          method: "POST",
          body: queryArg.sessionRequest,
        }),
        invalidatesTags: [],
      }),
      deleteCurrentSession: build.mutation<
        DeleteCurrentSessionApiResponse,
        DeleteCurrentSessionApiArg
      >({
        query: () => ({ url: `/v1/auth/sessions/current`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/v1/me` }),
        providesTags: ["me", "credit"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/v1/me`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/v1/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["me"],
      }),
      getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
        query: (queryArg) => ({
          url: `/v1/quotes`,
          method: "POST",
          body: queryArg.quoteRequest,
        }),
        providesTags: ["orders", "me", "credit"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders`,
          method: "POST",
          body: queryArg.orderRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["orders", "me", "credit", "companions"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders`,
          params: {
            status: queryArg.status,
            awaitingDelivery: queryArg.awaitingDelivery,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["orders"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders/${encodeURIComponent(String(queryArg.orderId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["orders", "me", "credit"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notifications/read`,
          method: "POST",
          body: queryArg.markReadRequest,
        }),
        invalidatesTags: ["notifications"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/push-tokens`,
          method: "PUT",
          body: queryArg.pushTokenRequest,
        }),
        invalidatesTags: [],
      }),
      setLocalReminders: build.mutation<
        SetLocalRemindersApiResponse,
        SetLocalRemindersApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/push-tokens/local-reminders`,
          method: "PUT",
          body: queryArg.localRemindersRequest,
        }),
        invalidatesTags: [],
      }),
      getAlertSettings: build.query<
        GetAlertSettingsApiResponse,
        GetAlertSettingsApiArg
      >({
        query: () => ({ url: `/v1/alert-settings` }),
        providesTags: ["alertSettings"],
      }),
      updateAlertSettings: build.mutation<
        UpdateAlertSettingsApiResponse,
        UpdateAlertSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/alert-settings`,
          method: "PUT",
          body: queryArg.alertSettingsRequest,
        }),
        invalidatesTags: ["alertSettings"],
      }),
      listDestinations: build.query<
        ListDestinationsApiResponse,
        ListDestinationsApiArg
      >({
        query: () => ({ url: `/v1/destinations` }),
        providesTags: ["catalog"],
      }),
      listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
        query: (queryArg) => ({
          url: `/v1/destinations/${encodeURIComponent(String(queryArg.destinationId))}/plans`,
        }),
        providesTags: ["catalog"],
      }),
      getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
        query: () => ({ url: `/v1/config` }),
        providesTags: ["config"],
      }),
      getReferralSummary: build.query<
        GetReferralSummaryApiResponse,
        GetReferralSummaryApiArg
      >({
        query: () => ({ url: `/v1/referrals/summary` }),
        providesTags: ["credit"],
      }),
      applyReferralCode: build.mutation<
        ApplyReferralCodeApiResponse,
        ApplyReferralCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/referrals`,
          method: "POST",
          body: queryArg.referralCodeRequest,
        }),
        invalidatesTags: ["me"],
      }),
      listCreditHistory: build.query<
        ListCreditHistoryApiResponse,
        ListCreditHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/credit/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["credit"],
      }),
      listCompanions: build.query<
        ListCompanionsApiResponse,
        ListCompanionsApiArg
      >({
        query: () => ({ url: `/v1/companions` }),
        providesTags: ["companions"],
      }),
      createCompanion: build.mutation<
        CreateCompanionApiResponse,
        CreateCompanionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/companions`,
          method: "POST",
          body: queryArg.companionRequest,
        }),
        invalidatesTags: ["companions"],
      }),
      updateCompanion: build.mutation<
        UpdateCompanionApiResponse,
        UpdateCompanionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/companions/${encodeURIComponent(String(queryArg.companionId))}`,
          method: "PUT",
          body: queryArg.companionRequest,
        }),
        invalidatesTags: ["companions", "esims"],
      }),
      deleteCompanion: build.mutation<
        DeleteCompanionApiResponse,
        DeleteCompanionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/companions/${encodeURIComponent(String(queryArg.companionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["companions", "esims"],
      }),
      reissueClaimLink: build.mutation<
        ReissueClaimLinkApiResponse,
        ReissueClaimLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/companions/${encodeURIComponent(String(queryArg.companionId))}/claim-link`,
          method: "POST",
        }),
        invalidatesTags: ["companions"],
      }),
      claimEsim: build.mutation<ClaimEsimApiResponse, ClaimEsimApiArg>({
        query: (queryArg) => ({
          url: `/v1/claims`,
          method: "POST",
          body: queryArg.claimRequest,
        }),
        invalidatesTags: ["companions", "esims"],
      }),
      listPendingClaims: build.query<
        ListPendingClaimsApiResponse,
        ListPendingClaimsApiArg
      >({
        query: () => ({ url: `/v1/pending-claims` }),
        providesTags: ["companions"],
      }),
      acceptPendingClaim: build.mutation<
        AcceptPendingClaimApiResponse,
        AcceptPendingClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/pending-claims/${encodeURIComponent(String(queryArg.claimId))}/acceptance`,
          method: "POST",
        }),
        invalidatesTags: ["companions", "esims"],
      }),
      requestRefund: build.mutation<
        RequestRefundApiResponse,
        RequestRefundApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/orders/${encodeURIComponent(String(queryArg.orderId))}/refund-request`,
          method: "POST",
        }),
        invalidatesTags: ["orders"],
      }),
      getDeletionPreview: build.query<
        GetDeletionPreviewApiResponse,
        GetDeletionPreviewApiArg
      >({
        query: () => ({ url: `/v1/me/deletion-preview` }),
        providesTags: ["esims", "orders", "credit"],
      }),
      createSupportRequest: build.mutation<
        CreateSupportRequestApiResponse,
        CreateSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/support-requests`,
          method: "POST",
          body: queryArg.supportRequestForm,
        }),
        invalidatesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListEsimsApiResponse =
  /** status 200 Successful Response */ EsimList;
export type ListEsimsApiArg = void;
export type ListPastPlansApiResponse =
  /** status 200 Successful Response */ PlanInstancePage;
export type ListPastPlansApiArg = {
  esimId: string;
  cursor?: string | null;
  limit?: number;
};
export type MarkEsimInstalledApiResponse =
  /** status 200 Successful Response */ EsimResponse;
export type MarkEsimInstalledApiArg = {
  esimId: string;
  markInstalledRequest: MarkInstalledRequest;
};
export type ReplaceEsimProfileApiResponse =
  /** status 200 Successful Response */ EsimResponse;
export type ReplaceEsimProfileApiArg = {
  esimId: string;
  replaceProfileRequest: ReplaceProfileRequest;
};
export type GetDailyUsageApiResponse =
  /** status 200 Successful Response */ DailyUsage;
export type GetDailyUsageApiArg = {
  planInstanceId: string;
  timeZone?: string;
  dayCount?: number;
};
export type GetTopUpOptionsApiResponse =
  /** status 200 Successful Response */ TopUpOptions;
export type GetTopUpOptionsApiArg = {
  planInstanceId: string;
};
export type RequestSignInCodeApiResponse =
  /** status 200 Successful Response */ SentSignInCode;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type CreateSessionApiResponse =
  /** status 200 Successful Response */ CreatedSession;
export type CreateSessionApiArg = {
  sessionRequest: SessionRequest;
};
export type DeleteCurrentSessionApiResponse = unknown;
export type DeleteCurrentSessionApiArg = void;
export type GetMeApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type GetQuoteApiResponse = /** status 200 Successful Response */ Quote;
export type GetQuoteApiArg = {
  quoteRequest: QuoteRequest;
};
export type CreateOrderApiResponse =
  /** status 200 Successful Response */ Order;
export type CreateOrderApiArg = {
  "Idempotency-Key": string;
  orderRequest: OrderRequest;
};
export type ListOrdersApiResponse =
  /** status 200 Successful Response */ OrderList;
export type ListOrdersApiArg = {
  status?: OrderStatus | null;
  /** Only paid, undelivered orders. */
  awaitingDelivery?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type GetOrderApiResponse = /** status 200 Successful Response */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type CancelOrderApiResponse =
  /** status 200 Successful Response */ Order;
export type CancelOrderApiArg = {
  orderId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markReadRequest: MarkReadRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type SetLocalRemindersApiResponse = unknown;
export type SetLocalRemindersApiArg = {
  localRemindersRequest: LocalRemindersRequest;
};
export type GetAlertSettingsApiResponse =
  /** status 200 Successful Response */ AlertSettings;
export type GetAlertSettingsApiArg = void;
export type UpdateAlertSettingsApiResponse =
  /** status 200 Successful Response */ AlertSettings;
export type UpdateAlertSettingsApiArg = {
  alertSettingsRequest: AlertSettingsRequest;
};
export type ListDestinationsApiResponse =
  /** status 200 Successful Response */ DestinationList;
export type ListDestinationsApiArg = void;
export type ListPlansApiResponse =
  /** status 200 Successful Response */ PlanList;
export type ListPlansApiArg = {
  destinationId: string;
};
export type GetConfigApiResponse =
  /** status 200 Successful Response */ AppConfig;
export type GetConfigApiArg = void;
export type GetReferralSummaryApiResponse =
  /** status 200 Successful Response */ ReferralSummary;
export type GetReferralSummaryApiArg = void;
export type ApplyReferralCodeApiResponse =
  /** status 200 Successful Response */ ReferralCodeResponse;
export type ApplyReferralCodeApiArg = {
  referralCodeRequest: ReferralCodeRequest;
};
export type ListCreditHistoryApiResponse =
  /** status 200 Successful Response */ CreditHistory;
export type ListCreditHistoryApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListCompanionsApiResponse =
  /** status 200 Successful Response */ CompanionList;
export type ListCompanionsApiArg = void;
export type CreateCompanionApiResponse =
  /** status 201 Successful Response */ CompanionResponse;
export type CreateCompanionApiArg = {
  companionRequest: CompanionRequest;
};
export type UpdateCompanionApiResponse =
  /** status 200 Successful Response */ CompanionResponse;
export type UpdateCompanionApiArg = {
  companionId: string;
  companionRequest: CompanionRequest;
};
export type DeleteCompanionApiResponse = unknown;
export type DeleteCompanionApiArg = {
  companionId: string;
};
export type ReissueClaimLinkApiResponse =
  /** status 200 Successful Response */ CompanionResponse;
export type ReissueClaimLinkApiArg = {
  companionId: string;
};
export type ClaimEsimApiResponse =
  /** status 200 Successful Response */ ClaimResult;
export type ClaimEsimApiArg = {
  claimRequest: ClaimRequest;
};
export type ListPendingClaimsApiResponse =
  /** status 200 Successful Response */ PendingClaimList;
export type ListPendingClaimsApiArg = void;
export type AcceptPendingClaimApiResponse =
  /** status 200 Successful Response */ ClaimResult;
export type AcceptPendingClaimApiArg = {
  claimId: string;
};
export type RequestRefundApiResponse =
  /** status 200 Successful Response */ Order;
export type RequestRefundApiArg = {
  orderId: string;
};
export type GetDeletionPreviewApiResponse =
  /** status 200 Successful Response */ DeletionPreview;
export type GetDeletionPreviewApiArg = void;
export type CreateSupportRequestApiResponse =
  /** status 202 Successful Response */ SupportRequestReceipt;
export type CreateSupportRequestApiArg = {
  supportRequestForm: SupportRequestForm;
};
export type EsimCompanion = {
  id: string;
  name: string;
};
export type EsimStatus =
  "ready" | "installed" | "active" | "depleted" | "expired";
export type DestinationType = "country" | "regional" | "global";
export type DestinationSummary = {
  id: string;
  type: DestinationType;
  /** In English. */
  name: string;
  isoCodes: string[];
};
export type PlanState =
  "queued" | "active" | "depleted" | "expired" | "refunded";
export type Forecast = {
  /** The average over about the last three days. */
  dailyRateMB: number;
  /** Null if the data lasts until expiresAt. */
  runsOutAt: string | null;
};
export type PlanInstanceResponse = {
  id: string;
  esimId: string;
  orderId: string;
  /** If false, the order and its refund are someone else's. */
  boughtByMe: boolean;
  planId: string;
  destination: DestinationSummary;
  /** The countries that this plan covers. */
  countryCodes: string[];
  isTopUp: boolean;
  topUpAllowed: boolean;
  installBeforeTravel: boolean;
  state: PlanState;
  dataMB: number;
  usedMB: number;
  remainingMB: number;
  usageMeasuredAt: string | null;
  validityDays: number;
  /** Rounded up. Null until the plan starts. */
  daysLeft: number | null;
  createdAt: string;
  startedAt: string | null;
  expiresAt: string | null;
  /** When the one-day-left reminder is due. Null if the plan gets none. */
  expiryReminderAt: string | null;
  /** Null unless active with enough history. */
  forecast: Forecast | null;
};
export type EsimResponse = {
  id: string;
  ownerUserId: string;
  /** Set if this eSIM is not the user's own: it is held for this companion, who has not claimed it yet. */
  companion: EsimCompanion | null;
  status: EsimStatus;
  installedAt: string | null;
  lastAttachCountry: string | null;
  lastAttachAt: string | null;
  iccid: string;
  smdpAddress: string;
  /** The matching id, which may be empty. */
  activationCode: string;
  smdpOid: string | null;
  confirmationCodeRequired: boolean;
  confirmationCode: string | null;
  apn: string | null;
  /** If true, the activation details are obsolete and new ones are being prepared. */
  replacementPending: boolean;
  replacementsLeft: number;
  /** Active plans, then queued ones, then the three that ended most recently. */
  planInstances: PlanInstanceResponse[];
  hasMorePastPlans: boolean;
};
export type EsimList = {
  /** The user's own eSIMs come first. */
  items: EsimResponse[];
};
export type ErrorResponse = {
  code: string;
  message: string;
  retryAfterSeconds?: number | null;
  field?: string | null;
  reason?: string | null;
};
export type PlanInstancePage = {
  items: PlanInstanceResponse[];
  nextCursor: string | null;
};
export type MarkInstalledRequest = {
  /** The profile that was installed. */
  iccid: string;
  /** When the traveller marked it, if the phone was offline. */
  markedAt?: string | null;
};
export type ReplaceProfileRequest = {
  /** The profile to replace. */
  iccid: string;
};
export type DayUsage = {
  date: string;
  usedMB: number;
};
export type DailyUsage = {
  /** Oldest first, without gaps. */
  items: DayUsage[];
};
export type Technology = "3G" | "4G" | "5G";
export type PlanNetwork = {
  country: string;
  operator: string;
  tech: Technology;
};
export type Plan = {
  id: string;
  destinationId: string;
  dataMB: number;
  validityDays: number;
  networks: PlanNetwork[];
  countryCodes: string[];
  priceCents: number;
  topUpAllowed: boolean;
  active: boolean;
};
export type TopUpOptions = {
  planInstance: PlanInstanceResponse;
  /** If true, order a plan with topUpPlanInstanceId. If false, `plans` are new plans for the same destination, ordered with esimId. */
  topUpAllowed: boolean;
  plans: Plan[];
  /** Null only if `plans` is empty. */
  suggestedPlanId: string | null;
  /** The extra data that the days left need at the recent rate. Null without a rate, in which case the suggestion matches the current allowance. */
  neededMB: number | null;
};
export type SentSignInCode = {
  /** The number in E.164 */
  phone: string;
  resendAfterSeconds: number;
  expiresAfterSeconds: number;
};
export type SignInCodeRequest = {
  phone: string;
};
export type Locale = "en" | "de" | "fr" | "es" | "ar";
export type UserProfile = {
  id: string;
  phone: string;
  locale: Locale;
  /** Spendable credit, never negative */
  creditCents: number;
  referralCode: string;
  firstOrderUsed: boolean;
  createdAt: string;
  /** ISO 3166-1 alpha-2, from the phone number */
  homeCountry: string;
  qualifiesForFirstOrderDiscount: boolean;
  canApplyReferralCode: boolean;
};
export type ReferralResult =
  | "applied"
  | "unknown"
  | "own"
  | "alreadyReferred"
  | "alreadyOrdered"
  | "mutual";
export type CreatedSession = {
  token: string;
  user: UserProfile;
  referralResult: ReferralResult | null;
};
export type SessionRequest = {
  phone: string;
  code: string;
  referralCode?: string | null;
};
export type UserUpdate = {
  locale: Locale;
};
export type Quote = {
  subtotalCents: number;
  discountCents: number;
  creditUsedCents: number;
  totalCents: number;
  /** Zero without a discount. */
  discountPercent: number;
  /** Includes the credit of a pending order, which a new checkout releases. */
  availableCreditCents: number;
  /** Less credit is applied, so that the total reaches `minimumChargeCents`. */
  creditReducedForMinimum: boolean;
  minimumChargeCents: number;
};
export type QuoteRequest = {
  planId: string;
  useCredit: boolean;
  /** The companion who gets the plan. */
  assigneeId?: string | null;
  /** The eSIM that the purchase began on. */
  esimId?: string | null;
  topUpPlanInstanceId?: string | null;
};
export type OrderKind = "new" | "topup";
export type OrderStatus =
  "pending" | "paid" | "failed" | "cancelled" | "refundRequested" | "refunded";
export type DeliveryStatus = "preparing" | "delivered";
export type Order = {
  subtotalCents: number;
  discountCents: number;
  creditUsedCents: number;
  totalCents: number;
  id: string;
  userId: string;
  kind: OrderKind;
  status: OrderStatus;
  planId: string;
  destination: DestinationSummary;
  dataMB: number;
  validityDays: number;
  assigneeId: string | null;
  assigneeName: string | null;
  topUpPlanInstanceId: string | null;
  paymentRef: string | null;
  /** Only while the order can be paid. A pending order lacks it for a moment if the payment provider did not answer. */
  paymentUrl: string | null;
  /** Only while the order is pending. */
  paymentExpiresAt: string | null;
  receiptNumber: string | null;
  /** A PDF. The link expires after a day. */
  receiptUrl: string | null;
  /** Null if the order was never paid, or was refunded before its delivery. */
  deliveryStatus: DeliveryStatus | null;
  /** Set once delivered. */
  esimId: string | null;
  /** Set once delivered. */
  planInstanceId: string | null;
  /** False for an eSIM that a companion has claimed. */
  esimInstalled: boolean;
  /** A companion owns the eSIM, so the buyer cannot open it. */
  esimClaimed: boolean;
  createdAt: string;
  paidAt: string | null;
  deliveredAt: string | null;
  /** When the order failed or was cancelled. */
  closedAt: string | null;
  /** When money that arrived after `closedAt` was sent back. */
  latePaymentReturnedAt: string | null;
  refundRequestedAt: string | null;
  refundApprovedAt: string | null;
  refundedAt: string | null;
};
export type CheckoutConflictResponse = {
  code: string;
  message: string;
  retryAfterSeconds?: number | null;
  field?: string | null;
  reason?: string | null;
  /** The new quote, with `price_changed`. */
  quote?: Quote | null;
};
export type OrderRequest = {
  planId: string;
  useCredit: boolean;
  /** The companion who gets the plan. */
  assigneeId?: string | null;
  /** The eSIM that the purchase began on. */
  esimId?: string | null;
  topUpPlanInstanceId?: string | null;
  /** The total that the buyer confirmed. */
  expectedTotalCents: number;
};
export type OrderList = {
  items: Order[];
  nextCursor: string | null;
};
export type NotificationKind =
  | "esimReady"
  | "planAdded"
  | "profileReplaced"
  | "planStarted"
  | "usageThreshold"
  | "planDepleted"
  | "planExpiring"
  | "companionClaimed"
  | "companionPlanRefunded"
  | "referralCredited"
  | "referralReversed"
  | "orderRefunded"
  | "latePaymentReturned";
export type NotificationResponse = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  esimId: string | null;
  planInstanceId: string | null;
  orderId: string | null;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: NotificationResponse[];
  nextCursor: string | null;
  /** Over all pages, and at most 100. */
  unreadCount: number;
};
export type MarkReadRequest = {
  /** Omit it to mark all as read. */
  ids?: string[] | null;
};
export type PushTokenRequest = {
  token: string;
  platform: "ios" | "android";
};
export type LocalRemindersRequest = {
  token: string;
  planInstanceIds: string[];
};
export type AlertSettings = {
  /** Percentages of the allowance, ascending. */
  thresholds: number[];
  pushEnabled: boolean;
};
export type AlertSettingsRequest = {
  thresholds: number[];
  pushEnabled: boolean;
};
export type Destination = {
  id: string;
  type: DestinationType;
  /** In English. */
  name: string;
  isoCodes: string[];
  lowestPriceCents: number;
  planCount: number;
  bestTechnology: Technology;
  /** Position among featured destinations, from 1. */
  featuredRank: number | null;
  /** A covered country is reported to block eSIM downloads or their stores. */
  installBeforeTravel: boolean;
};
export type DestinationList = {
  items: Destination[];
};
export type PlanList = {
  items: Plan[];
};
export type AppConfig = {
  supportMessagingUrl: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
  referralCreditCents: number;
  firstOrderDiscountPercent: number;
};
export type ReferralSummary = {
  code: string;
  link: string;
  /** What one friend's first order earns. */
  rewardCents: number;
  spendableCents: number;
  /** Spent credit that was reversed. Later credit repays it. */
  owedCents: number;
  joinedCount: number;
  /** Friends whose first order is paid and not refunded. */
  orderedCount: number;
};
export type ReferralCodeResponse = {
  result: ReferralResult;
};
export type ReferralCodeRequest = {
  /** A typed code or a pasted link. */
  code: string;
};
export type CreditHistoryKind =
  "waiting" | "earned" | "reversed" | "spent" | "released" | "refunded";
export type CreditHistoryItem = {
  id: string;
  createdAt: string;
  kind: CreditHistoryKind;
  /** Signed. For `waiting`, the reward still to be earned. */
  amountCents: number;
  /** The last four digits. Null for an order, or for a deleted account. */
  friendPhoneSuffix: string | null;
  orderId: string | null;
  destination: DestinationSummary | null;
  dataMB: number | null;
};
export type CreditHistory = {
  items: CreditHistoryItem[];
  nextCursor: string | null;
};
export type ClaimStatus =
  "noPlan" | "waiting" | "expired" | "claimed" | "refunded";
export type AssignedPlan = {
  orderId: string;
  planId: string;
  destination: DestinationSummary;
  dataMB: number;
  validityDays: number;
  createdAt: string;
  isDelivered: boolean;
  isRefunded: boolean;
};
export type CompanionResponse = {
  id: string;
  name: string;
  phone: string;
  canEditPhone: boolean;
  canDelete: boolean;
  /** One claim covers all plans. `refunded` means all were refunded before it. */
  claimStatus: ClaimStatus;
  /** Set while the status is `waiting`. */
  claimUrl: string | null;
  /** Set if `waiting` or `expired`. */
  claimExpiresAt: string | null;
  claimedAt: string | null;
  /** Set while the buyer can see the eSIM in listEsims. */
  esimId: string | null;
  /** The latest ten, unrefunded ones first. */
  plans: AssignedPlan[];
};
export type CompanionList = {
  items: CompanionResponse[];
};
export type CompanionRequest = {
  /** 1 to 60 characters in any script. */
  name: string;
  phone: string;
};
export type ClaimResult = {
  esimId: string;
  /** If false, the eSIM is still being prepared and is not in listEsims yet. */
  isEsimReady: boolean;
};
export type ClaimRequest = {
  token: string;
};
export type OfferedPlan = {
  destination: DestinationSummary;
  dataMB: number;
  validityDays: number;
};
export type PendingClaim = {
  id: string;
  /** Null if the buyer's account is gone. */
  buyerPhoneLastDigits: string | null;
  expiresAt: string | null;
  plans: OfferedPlan[];
};
export type PendingClaimList = {
  items: PendingClaim[];
};
export type PlanLostByDeletion = {
  id: string;
  destination: DestinationSummary;
  dataMB: number;
  remainingMB: number;
  /** The order to refund. Null if someone else bought the plan */
  orderId: string | null;
  isRefundRequested: boolean;
};
export type DeletionPreview = {
  plans: PlanLostByDeletion[];
  creditCents: number;
  /** Deletion is refused until payments and refunds have finished */
  hasOpenOrders: boolean;
};
export type SupportRequestReceipt = {
  /** Appears in the subject of support's reply */
  reference: string;
};
export type SupportRequestForm = {
  replyAddress: string;
  message: string;
  orderId?: string | null;
  iccid?: string | null;
  /** Model, OS and app version */
  device?: string | null;
  /** PNG, JPEG, WebP or HEIC, up to 10 MB */
  screenshot?: Blob | null;
};
export const {
  useListEsimsQuery,
  useListPastPlansQuery,
  useMarkEsimInstalledMutation,
  useReplaceEsimProfileMutation,
  useGetDailyUsageQuery,
  useGetTopUpOptionsQuery,
  useRequestSignInCodeMutation,
  useCreateSessionMutation,
  useDeleteCurrentSessionMutation,
  useGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useGetQuoteQuery,
  useCreateOrderMutation,
  useListOrdersQuery,
  useGetOrderQuery,
  useCancelOrderMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
  useSetLocalRemindersMutation,
  useGetAlertSettingsQuery,
  useUpdateAlertSettingsMutation,
  useListDestinationsQuery,
  useListPlansQuery,
  useGetConfigQuery,
  useGetReferralSummaryQuery,
  useApplyReferralCodeMutation,
  useListCreditHistoryQuery,
  useListCompanionsQuery,
  useCreateCompanionMutation,
  useUpdateCompanionMutation,
  useDeleteCompanionMutation,
  useReissueClaimLinkMutation,
  useClaimEsimMutation,
  useListPendingClaimsQuery,
  useAcceptPendingClaimMutation,
  useRequestRefundMutation,
  useGetDeletionPreviewQuery,
  useCreateSupportRequestMutation,
} = injectedRtkApi;
