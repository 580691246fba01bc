import type {ErrorCode, ErrorDetails} from '../entities/types';

/** A failure that normal use can cause. `describeError` words it for the user; any other error is a defect. */
export class ServiceError extends Error {}

export class OfflineError extends ServiceError {
    constructor() {
        super('the device has no network connection');
    }
}

/** The device is connected, but the request failed or timed out. The server may have processed it. */
export class UnreachableError extends ServiceError {
    constructor(cause: unknown) {
        super(`no response from the server: ${String(cause)}`);
    }
}

/** A refusal by the server, or by the app where it applies one of the server's rules offline. */
export class ApiError extends ServiceError {
    readonly status: number;
    /** Null when the response has no error body, as from a proxy. */
    readonly errorCode: ErrorCode | null;
    readonly details: ErrorDetails;

    constructor(status: number, errorCode: ErrorCode | null, details: ErrorDetails = {}) {
        super(`request refused with status ${status} and errorCode ${errorCode}`);
        this.status = status;
        this.errorCode = errorCode;
        this.details = details;
    }
}

export class StorageFullError extends ServiceError {
    constructor(cause: unknown) {
        super(`storage write failed: ${String(cause)}`);
    }
}

/** The call was made while signed out, or the session ended before it finished. */
export class SessionEndedError extends ServiceError {
    constructor() {
        super('the session has ended');
    }
}

export function hasErrorCode<Code extends ErrorCode>(
    error: unknown,
    ...errorCodes: Code[]
): error is ApiError & {errorCode: Code} {
    return error instanceof ApiError && errorCodes.some(errorCode => errorCode === error.errorCode);
}

/** True when the server gave no definite answer, so the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
    if (error instanceof ApiError) {
        return error.status === 408 || error.status === 429 || error.status >= 500;
    }
    return error instanceof OfflineError || error instanceof UnreachableError;
}

/** True when the server has judged the request and stored nothing. */
export function isRefusal(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}
