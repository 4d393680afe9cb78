export { ApiError, hasErrorCode, isOutcomeUnknown } from './ApiError';
export type { ErrorCode, FieldError } from './ApiError';
export { createApiClient, createAuthHeaders, unwrap } from './createApiClient';
export type { ApiClient } from './createApiClient';
export { encodeMultipart } from './encodeMultipart';
export type { LiveEvent, LiveTopic } from './LiveEventClient';
export { invalidateTopic, persisted, refreshQueries } from './queryCache';
