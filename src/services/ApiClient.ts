import createClient, {type Client} from 'openapi-fetch';

import type {Schemas} from '../entities/types';
import type {paths} from '../generated/api';
import {ApiError, OfflineError, SessionEndedError, UnreachableError} from './errors';

const DEFAULT_TIMEOUT_MS = 15000;

export interface Connection {
    /** Has no trailing slash. */
    apiUrl: string;
    fetch: (request: Request) => Promise<Response>;
    isOnline: () => boolean;
}

interface Authorization {
    sessionToken: string;
    onUnauthorized?: () => void;
}

interface FetchResult<T> {
    data?: T;
    error?: unknown;
    response: Response;
}

type ApiCall<T> = (client: Client<paths>) => Promise<FetchResult<T>>;

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
    return typeof body === 'object' && body !== null && 'errorCode' in body;
}

/** Sends typed requests for at most one session, and turns every failure into a `ServiceError`. */
export class ApiClient {
    private readonly activeRequests = new Set<AbortController>();
    private isClosed = false;

    constructor(
        private readonly connection: Connection,
        private readonly authorization?: Authorization,
    ) {}

    async sendRequest<T>(call: ApiCall<T>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<T> {
        this.assertConnected();
        const {data, error, response} = await this.fetchResult(call, timeoutMs);
        this.assertOpen();
        if (response.ok) {
            // `data` is undefined only for a 204, where `T` is undefined too.
            return data as T;
        }
        if (response.status === 401) {
            this.authorization?.onUnauthorized?.();
        }
        throw isErrorResponse(error)
            ? new ApiError(response.status, error.errorCode, error.details)
            : new ApiError(response.status, null);
    }

    assertConnected(): void {
        this.assertOpen();
        if (!this.connection.isOnline()) {
            throw new OfflineError();
        }
    }

    /** Returns a client with the same token that `close` does not affect, for the requests that end a session. */
    createDetachedClient(): ApiClient {
        return new ApiClient(this.connection, this.authorization);
    }

    /** Rejects every current and later request, so that no response outlives its session. */
    close(): void {
        this.isClosed = true;
        this.activeRequests.forEach(controller => controller.abort());
    }

    private async fetchResult<T>(call: ApiCall<T>, timeoutMs: number): Promise<FetchResult<T>> {
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), timeoutMs);
        const client = createClient<paths>({
            baseUrl: this.connection.apiUrl,
            fetch: this.connection.fetch,
            headers: this.authorization && {Authorization: `Bearer ${this.authorization.sessionToken}`},
            signal: controller.signal,
        });
        this.activeRequests.add(controller);
        try {
            return await call(client);
        } catch (error) {
            this.assertConnected();
            throw new UnreachableError(error);
        } finally {
            clearTimeout(timer);
            this.activeRequests.delete(controller);
        }
    }

    private assertOpen(): void {
        if (this.isClosed) {
            throw new SessionEndedError();
        }
    }
}
