import {createEnum} from '../utils/createEnum';

export const ErrorCode = createEnum(
  // Any server call
  'OFFLINE',
  'RATE_LIMITED',
  'INVALID_INPUT',
  'SESSION_EXPIRED',
  'FORBIDDEN',
  'NOT_FOUND',
  'PROVIDER_UNAVAILABLE',
  'SERVER_ERROR',
  // Any local save
  'STORAGE_FAILED',
  // Account and credentials
  'WRONG_LOGIN',
  'EMAIL_IN_USE',
  'WEAK_PASSWORD',
  'ACCOUNT_DISABLED',
  'ACCOUNT_DELETED',
  'SECRETS_LOCKED',
  // resolveEndpoint
  'UNKNOWN_TARGET',
  // ADIF import
  'NOT_ADIF',
  'UTF16_FILE',
  'FILE_TOO_LARGE',
  'CANCELLED',
  // Upload
  'UPLOAD_KEY_MISSING',
  'DEFAULT_BAND_MISSING',
  'CALLSIGN_MISSING',
  // Player
  'RECORDING_UNREADABLE',
);

export const AccountStatus = createEnum(
  'LOADING',
  'SIGNED_OUT',
  'NEEDS_PROFILE',
  'READY',
);
export const AwardKind = createEnum(
  'FIRST',
  'DISTANCE',
  'GRID',
  'COUNTRY',
  'TIME',
);
/** The directories that list servers. Every other directory id is a network id. */
export const DirectoryId = createEnum('DMR_SERVERS', 'BM_MASTERS');
export const DirectorySort = createEnum('NAME', 'ID', 'ACTIVITY');
export const LoadStatus = createEnum('LOADING', 'READY', 'ERROR');
export const ReminderWarning = createEnum(
  'NOTIFICATIONS_DENIED',
  'EXACT_ALARMS_DENIED',
);
export const ReportStatus = createEnum('OPEN', 'ANSWERED', 'CLOSED');
/** The secrets that belong to no network. A network's secret is named by its id. */
export const SecretName = createEnum('QRZ_KEY', 'ECHOLINK_PROXY');
export const SkipReason = createEnum(
  'MISSING_CALL',
  'MISSING_DATE',
  'INVALID_CALL',
  'INVALID_DATE',
  'INVALID_TIME',
  'TOO_LARGE',
  'INCOMPLETE',
);
export const SyncState = createEnum('PENDING', 'SYNCED');
export const UploadState = createEnum('LOCAL', 'UPLOADED', 'FAILED');
