/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import axios from 'axios';
import type {AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';

export type Vehicle = (typeof Vehicle)[keyof typeof Vehicle];

export const Vehicle = {
  motorbike: 'motorbike',
  car: 'car',
  bicycle: 'bicycle',
} as const;

export interface Offer {
  id: string;
  orderId: string;
  expiresAt: string;
  storeName: string;
  /**
   * @minimum -90
   * @maximum 90
   */
  storeLat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  storeLng: number;
  zoneName: string;
  storeToCustomerKm: number;
  /**
   * In minor units of the currency
   * @minimum 0
   * @maximum 2147483647
   */
  fee: number;
  /**
   * In minor units of the currency
   * @minimum 0
   * @maximum 2147483647
   */
  payStoreAmount: number;
  /** @pattern ^[A-Z]{3}$ */
  currency: string;
  transportMode: Vehicle;
}

export type ShiftState = (typeof ShiftState)[keyof typeof ShiftState];

export const ShiftState = {
  scheduled: 'scheduled',
  active: 'active',
  on_break: 'on_break',
  ended: 'ended',
  missed: 'missed',
} as const;

export interface PolledShift {
  id: string;
  state: ShiftState;
}

export type OrderState = (typeof OrderState)[keyof typeof OrderState];

export const OrderState = {
  offered: 'offered',
  accepted: 'accepted',
  heading_to_store: 'heading_to_store',
  at_store: 'at_store',
  picked_up: 'picked_up',
  heading_to_customer: 'heading_to_customer',
  delivered: 'delivered',
  cancelled: 'cancelled',
} as const;

export interface PolledOrder {
  id: string;
  state: OrderState;
}

export interface PolledEmergencyAlert {
  id: string;
  acknowledgedAt: string | null;
}

export interface OfferPoll {
  serverTime: string;
  /** Oldest first */
  offers: Offer[];
  shift: PolledShift | null;
  currentOrder: PolledOrder | null;
  latestEmergencyAlert: PolledEmergencyAlert | null;
}

export type ErrorCode = (typeof ErrorCode)[keyof typeof ErrorCode];

export const ErrorCode = {
  validation_failed: 'validation_failed',
  unauthenticated: 'unauthenticated',
  invalid_code: 'invalid_code',
  account_suspended: 'account_suspended',
  not_found: 'not_found',
  courier_not_registered: 'courier_not_registered',
  shift_in_progress: 'shift_in_progress',
  outside_start_window: 'outside_start_window',
  order_in_progress: 'order_in_progress',
  order_already_taken: 'order_already_taken',
  invalid_transition: 'invalid_transition',
  order_cancelled: 'order_cancelled',
  id_conflict: 'id_conflict',
  phone_in_use: 'phone_in_use',
  shift_overlap: 'shift_overlap',
  offer_unavailable: 'offer_unavailable',
  payload_too_large: 'payload_too_large',
  too_far_from_store: 'too_far_from_store',
  invalid_photo: 'invalid_photo',
  rate_limited: 'rate_limited',
  internal_error: 'internal_error',
  sms_unavailable: 'sms_unavailable',
  database_unavailable: 'database_unavailable',
} as const;

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
}

export interface Position {
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lng: number;
}

export interface AcceptRequest {
  position?: Position | null;
}

export interface OrderEvent {
  fromState: OrderState;
  toState: OrderState;
  occurredAt: string;
}

/**
 * The customer's phone, address and position are null after delivery or cancellation
 */
export interface Order {
  id: string;
  reference: string;
  state: OrderState;
  storeName: string;
  storePhone: string;
  /**
   * @minimum -90
   * @maximum 90
   */
  storeLat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  storeLng: number;
  customerName: string;
  /** @nullable */
  customerPhone: string | null;
  /** @nullable */
  customerAddress: string | null;
  customerLat: number | null;
  customerLng: number | null;
  /**
   * In minor units of the currency
   * @minimum 0
   * @maximum 2147483647
   */
  payStoreAmount: number;
  /**
   * In minor units of the currency
   * @minimum 0
   * @maximum 2147483647
   */
  collectCustomerAmount: number;
  /**
   * In minor units of the currency
   * @minimum 0
   * @maximum 2147483647
   */
  fee: number;
  /** @pattern ^[A-Z]{3}$ */
  currency: string;
  transportMode: Vehicle;
  hasProof: boolean;
  deliveredAt: string | null;
  /** Oldest first */
  events: OrderEvent[];
}

export type DeclineReason = (typeof DeclineReason)[keyof typeof DeclineReason];

export const DeclineReason = {
  too_far: 'too_far',
  vehicle_mismatch: 'vehicle_mismatch',
  other: 'other',
} as const;

export interface DeclineRequest {
  reason: DeclineReason;
  /** @maxLength 200 */
  note?: string;
}

export interface Ping {
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lng: number;
  /** @minimum 0 */
  accuracyM: number;
  occurredAt: string;
}

export interface PingsRequest {
  shiftId: string;
  /** @maxItems 240 */
  pings: Ping[];
}

export interface Health {
  status: string;
}

export type Language = (typeof Language)[keyof typeof Language];

export const Language = {
  en: 'en',
  ar: 'ar',
} as const;

export interface CodeRequest {
  phone: string;
  language?: Language;
}

export interface VerifyRequest {
  phone: string;
  /** @pattern ^\d{6}$ */
  code: string;
}

export interface Session {
  token: string;
}

export interface ShiftBreak {
  id: string;
  startedAt: string;
  endedAt: string | null;
}

export interface ShiftEarnings {
  /** @pattern ^[A-Z]{3}$ */
  currency: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  deliveredCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  feeTotal: number;
}

export interface Shift {
  id: string;
  courierId: string;
  date: string;
  plannedStart: string;
  plannedEnd: string;
  zoneIds: string[];
  state: ShiftState;
  actualStart: string | null;
  actualEnd: string | null;
  zoneNames: string[];
  breaks: ShiftBreak[];
  earnings: ShiftEarnings[];
}

export interface TodayShift {
  serverTime: string;
  shift: Shift | null;
  nextShift: Shift | null;
}

export interface BreakRequest {
  isOnBreak: boolean;
}

export type StepState = (typeof StepState)[keyof typeof StepState];

export const StepState = {
  heading_to_store: 'heading_to_store',
  at_store: 'at_store',
  picked_up: 'picked_up',
  heading_to_customer: 'heading_to_customer',
} as const;

export interface StepRequest {
  toState: StepState;
  occurredAt: string;
  position: Position | null;
  isDistanceOverride?: boolean;
}

export interface ProofRequest {
  photo: Blob | File;
  occurredAt: string;
  /**
   * @minimum -90
   * @maximum 90
   */
  lat?: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lng?: number;
}

export interface EmergencyRequest {
  id: string;
  shiftId: string;
  orderId?: string | null;
  position: Position | null;
  occurredAt: string;
}

export interface EmergencyAlert {
  id: string;
  courierId: string;
  shiftId: string;
  orderId: string | null;
  lat: number | null;
  lng: number | null;
  /** When the courier raised the alert */
  occurredAt: string;
  /** When the server received the alert */
  createdAt: string;
  acknowledgedAt: string | null;
}

export interface StatementTotals {
  /** @pattern ^[A-Z]{3}$ */
  currency: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  deliveredCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  feeTotal: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cashCollectedTotal: number;
  /**
   * Negative, as in the ledger
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  storePaidTotal: number;
  /**
   * Positive for cash handed in, negative for a payout
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  settlementTotal: number;
  /**
   * For the period. Positive when the courier owes the platform.
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  netOwed: number;
  /**
   * Net owed over all entries before the end of the period
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  closingBalance: number;
}

export interface StatementOrder {
  id: string;
  state: OrderState;
  storeName: string;
  occurredAt: string;
  /**
   * In minor units of the currency
   * @minimum 0
   * @maximum 2147483647
   */
  fee: number;
  /** @pattern ^[A-Z]{3}$ */
  currency: string;
  hasProof: boolean;
}

export type LedgerEntryKind = (typeof LedgerEntryKind)[keyof typeof LedgerEntryKind];

export const LedgerEntryKind = {
  fee: 'fee',
  cash_collected: 'cash_collected',
  store_paid: 'store_paid',
  settlement: 'settlement',
} as const;

export interface ManualEntry {
  id: string;
  kind: LedgerEntryKind;
  /**
   * @minimum -2147483648
   * @maximum 2147483647
   */
  amount: number;
  /** @pattern ^[A-Z]{3}$ */
  currency: string;
  /** @nullable */
  note: string | null;
  occurredAt: string;
}

export interface Statement {
  totals: StatementTotals[];
  /** Newest first */
  orders: StatementOrder[];
  /** Newest first */
  manualEntries: ManualEntry[];
}

/**
 * By currency code, main currency first
 */
export type ProfileCurrencyFractionDigits = {[key: string]: number};

export type CourierStatus = (typeof CourierStatus)[keyof typeof CourierStatus];

export const CourierStatus = {
  active: 'active',
  suspended: 'suspended',
} as const;

export type NavigationApp = (typeof NavigationApp)[keyof typeof NavigationApp];

export const NavigationApp = {
  waze: 'waze',
  google: 'google',
  apple: 'apple',
} as const;

export interface Courier {
  id: string;
  fullName: string;
  phone: string;
  vehicle: Vehicle;
  status: CourierStatus;
  preferredNav: NavigationApp;
}

export interface Profile {
  courier: Courier;
  operationsPhone: string;
  /** By currency code, main currency first */
  currencyFractionDigits: ProfileCurrencyFractionDigits;
}

export interface ProfileUpdate {
  preferredNav: NavigationApp;
}

export type GetProofPhotoParams = {
  size?: GetProofPhotoSize;
};

export type GetProofPhotoSize = (typeof GetProofPhotoSize)[keyof typeof GetProofPhotoSize];

export const GetProofPhotoSize = {
  thumbnail: 'thumbnail',
  full: 'full',
} as const;

export type GetStatementParams = {
  /** Inclusive */
  from: string;
  /** Exclusive */
  to: string;
};

export const getCourierApi = (axiosInstance: AxiosInstance = axios) => {
  /**
   * @summary Get the open offers and the state of the running shift, the current order and the latest alert
   */
  const pollOffers = (options?: AxiosRequestConfig): Promise<AxiosResponse<OfferPoll>> => {
    return axiosInstance.get(`/offers`, options);
  };
  const getPollOffersUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/offers`,
        baseURL: '',
      });
  };

  /**
   * @summary Take the offered order
   */
  const acceptOffer = (
    id: string,
    acceptRequest: AcceptRequest,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Order>> => {
    return axiosInstance.post(`/offers/${id}/accept`, acceptRequest, options);
  };
  const getAcceptOfferUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/offers/${id}/accept`,
        baseURL: '',
      });
  };

  /**
   * @summary Decline an offer, so that its order is not offered to the courier again
   */
  const declineOffer = (
    id: string,
    declineRequest: DeclineRequest,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<void>> => {
    return axiosInstance.post(`/offers/${id}/decline`, declineRequest, options);
  };
  const getDeclineOfferUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/offers/${id}/decline`,
        baseURL: '',
      });
  };

  /**
   * @summary Record positions, ignoring duplicates and those outside the shift
   */
  const recordPings = (pingsRequest: PingsRequest, options?: AxiosRequestConfig): Promise<AxiosResponse<void>> => {
    return axiosInstance.post(`/pings`, pingsRequest, options);
  };
  const getRecordPingsUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/pings`,
        baseURL: '',
      });
  };

  /**
   * @summary Check that the server can reach PostgreSQL
   */
  const getHealth = (options?: AxiosRequestConfig): Promise<AxiosResponse<Health>> => {
    return axiosInstance.get(`/health`, options);
  };
  const getGetHealthUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/health`,
        baseURL: '',
      });
  };

  /**
   * @summary Send a sign-in code by SMS
   */
  const requestCode = (codeRequest: CodeRequest, options?: AxiosRequestConfig): Promise<AxiosResponse<void>> => {
    return axiosInstance.post(`/auth/code`, codeRequest, options);
  };
  const getRequestCodeUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/auth/code`,
        baseURL: '',
      });
  };

  /**
   * @summary Exchange a sign-in code for a session token
   */
  const verifyCode = (verifyRequest: VerifyRequest, options?: AxiosRequestConfig): Promise<AxiosResponse<Session>> => {
    return axiosInstance.post(`/auth/verify`, verifyRequest, options);
  };
  const getVerifyCodeUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/auth/verify`,
        baseURL: '',
      });
  };

  /**
   * @summary Revoke the session
   */
  const signOut = (options?: AxiosRequestConfig): Promise<AxiosResponse<void>> => {
    return axiosInstance.post(`/auth/sign-out`, undefined, options);
  };
  const getSignOutUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/auth/sign-out`,
        baseURL: '',
      });
  };

  /**
   * @summary Get the running shift or today's shift, and the next scheduled one
   */
  const getTodayShift = (options?: AxiosRequestConfig): Promise<AxiosResponse<TodayShift>> => {
    return axiosInstance.get(`/shifts/today`, options);
  };
  const getGetTodayShiftUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/shifts/today`,
        baseURL: '',
      });
  };

  /**
   * @summary Get a shift with its breaks and earnings
   */
  const getShift = (id: string, options?: AxiosRequestConfig): Promise<AxiosResponse<Shift>> => {
    return axiosInstance.get(`/shifts/${id}`, options);
  };
  const getGetShiftUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/shifts/${id}`,
        baseURL: '',
      });
  };

  /**
   * @summary Start a shift, from 15 minutes before its planned start until its planned end
   */
  const startShift = (id: string, options?: AxiosRequestConfig): Promise<AxiosResponse<Shift>> => {
    return axiosInstance.post(`/shifts/${id}/start`, undefined, options);
  };
  const getStartShiftUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/shifts/${id}/start`,
        baseURL: '',
      });
  };

  /**
   * @summary Start or end a break
   */
  const setShiftBreak = (
    id: string,
    breakRequest: BreakRequest,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Shift>> => {
    return axiosInstance.post(`/shifts/${id}/break`, breakRequest, options);
  };
  const getSetShiftBreakUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/shifts/${id}/break`,
        baseURL: '',
      });
  };

  /**
   * @summary End a running shift
   */
  const endShift = (id: string, options?: AxiosRequestConfig): Promise<AxiosResponse<Shift>> => {
    return axiosInstance.post(`/shifts/${id}/end`, undefined, options);
  };
  const getEndShiftUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/shifts/${id}/end`,
        baseURL: '',
      });
  };

  /**
   * @summary Get an order that the courier has accepted
   */
  const getOrder = (id: string, options?: AxiosRequestConfig): Promise<AxiosResponse<Order>> => {
    return axiosInstance.get(`/orders/${id}`, options);
  };
  const getGetOrderUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/orders/${id}`,
        baseURL: '',
      });
  };

  /**
   * @summary Advance an order by one step
   */
  const recordOrderStep = (
    id: string,
    stepRequest: StepRequest,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Order>> => {
    return axiosInstance.post(`/orders/${id}/step`, stepRequest, options);
  };
  const getRecordOrderStepUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/orders/${id}/step`,
        baseURL: '',
      });
  };

  /**
   * @summary Store the delivery photo and mark the order as delivered
   */
  const uploadProof = (
    id: string,
    proofRequest: ProofRequest,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Order>> => {
    const formData = new FormData();
    formData.append(`photo`, proofRequest.photo);
    formData.append(`occurredAt`, proofRequest.occurredAt);
    if (proofRequest.lat !== undefined) {
      formData.append(`lat`, proofRequest.lat.toString());
    }
    if (proofRequest.lng !== undefined) {
      formData.append(`lng`, proofRequest.lng.toString());
    }

    return axiosInstance.post(`/orders/${id}/proof`, formData, options);
  };
  const getUploadProofUrl = (id: string) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/orders/${id}/proof`,
        baseURL: '',
      });
  };

  /**
   * @summary Get the delivery photo or its thumbnail
   */
  const getProofPhoto = (
    id: string,
    params?: GetProofPhotoParams,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Blob>> => {
    return axiosInstance.get(`/orders/${id}/proof`, {
      responseType: 'blob',
      ...options,
      params: {...params, ...options?.params},
    });
  };
  const getGetProofPhotoUrl = (id: string, params?: GetProofPhotoParams) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/orders/${id}/proof`,
        baseURL: '',
        params,
      });
  };

  /**
   * @summary Alert management
   */
  const raiseAlert = (
    emergencyRequest: EmergencyRequest,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<EmergencyAlert>> => {
    return axiosInstance.post(`/emergency`, emergencyRequest, options);
  };
  const getRaiseAlertUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/emergency`,
        baseURL: '',
      });
  };

  /**
   * @summary Get totals, orders and manual entries for a period of at most 62 days
   */
  const getStatement = (
    params: GetStatementParams,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Statement>> => {
    return axiosInstance.get(`/statement`, {
      ...options,
      params: {...params, ...options?.params},
    });
  };
  const getGetStatementUrl = (params: GetStatementParams) => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/statement`,
        baseURL: '',
        params,
      });
  };

  /**
   * @summary Get the courier and the platform's settings
   */
  const getProfile = (options?: AxiosRequestConfig): Promise<AxiosResponse<Profile>> => {
    return axiosInstance.get(`/me`, options);
  };
  const getGetProfileUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/me`,
        baseURL: '',
      });
  };

  /**
   * @summary Set the preferred navigation app
   */
  const updateProfile = (
    profileUpdate: ProfileUpdate,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Profile>> => {
    return axiosInstance.patch(`/me`, profileUpdate, options);
  };
  const getUpdateProfileUrl = () => {
    return axiosInstance
      .create({
        baseURL: '',
        params: null,
      })
      .getUri({
        url: `/me`,
        baseURL: '',
      });
  };

  return {
    pollOffers,
    acceptOffer,
    declineOffer,
    recordPings,
    getHealth,
    requestCode,
    verifyCode,
    signOut,
    getTodayShift,
    getShift,
    startShift,
    setShiftBreak,
    endShift,
    getOrder,
    recordOrderStep,
    uploadProof,
    getProofPhoto,
    raiseAlert,
    getStatement,
    getProfile,
    updateProfile,
    getPollOffersUrl,
    getAcceptOfferUrl,
    getDeclineOfferUrl,
    getRecordPingsUrl,
    getGetHealthUrl,
    getRequestCodeUrl,
    getVerifyCodeUrl,
    getSignOutUrl,
    getGetTodayShiftUrl,
    getGetShiftUrl,
    getStartShiftUrl,
    getSetShiftBreakUrl,
    getEndShiftUrl,
    getGetOrderUrl,
    getRecordOrderStepUrl,
    getUploadProofUrl,
    getGetProofPhotoUrl,
    getRaiseAlertUrl,
    getGetStatementUrl,
    getGetProfileUrl,
    getUpdateProfileUrl,
  };
};
export type PollOffersResult = AxiosResponse<OfferPoll>;
export type AcceptOfferResult = AxiosResponse<Order>;
export type DeclineOfferResult = AxiosResponse<void>;
export type RecordPingsResult = AxiosResponse<void>;
export type GetHealthResult = AxiosResponse<Health>;
export type RequestCodeResult = AxiosResponse<void>;
export type VerifyCodeResult = AxiosResponse<Session>;
export type SignOutResult = AxiosResponse<void>;
export type GetTodayShiftResult = AxiosResponse<TodayShift>;
export type GetShiftResult = AxiosResponse<Shift>;
export type StartShiftResult = AxiosResponse<Shift>;
export type SetShiftBreakResult = AxiosResponse<Shift>;
export type EndShiftResult = AxiosResponse<Shift>;
export type GetOrderResult = AxiosResponse<Order>;
export type RecordOrderStepResult = AxiosResponse<Order>;
export type UploadProofResult = AxiosResponse<Order>;
export type GetProofPhotoResult = AxiosResponse<Blob>;
export type RaiseAlertResult = AxiosResponse<EmergencyAlert>;
export type GetStatementResult = AxiosResponse<Statement>;
export type GetProfileResult = AxiosResponse<Profile>;
export type UpdateProfileResult = AxiosResponse<Profile>;
