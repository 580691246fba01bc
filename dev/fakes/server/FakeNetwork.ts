import type {ErrorCode, ErrorDetails} from '../../../src/entities/types';
import {ApiError} from '../../../src/services/errors';
import type {RouteName} from './route';

type Fault = (handleRequest: () => Response) => Promise<Response>;

interface HeldRequest {
    /** Resolves when the request is being held. */
    arrival: Promise<void>;
    release(): void;
}

export function createErrorResponse({status, errorCode, message, details}: ApiError): Response {
    return new Response(JSON.stringify({errorCode, message, details}), {status});
}

function createSignal(): {promise: Promise<void>; resolve: () => void} {
    let resolve = (): void => {};
    const promise = new Promise<void>(resolvePromise => (resolve = resolvePromise));
    return {promise, resolve};
}

/** The path between app and server. Each fault affects one request, and the faults of a route apply in order. */
export class FakeNetwork {
    /** The route of every request so far, oldest first. */
    readonly requests: string[] = [];
    /** While true, every request fails although the device has a connection. */
    isDown = false;

    private readonly faults = new Map<string, Fault[]>();

    /** Answers with an error, without running the route. */
    failNextRequest(
        route: RouteName,
        status = 500,
        errorCode: ErrorCode = 'internalError',
        details?: ErrorDetails,
    ): void {
        this.addFault(route, async () => createErrorResponse(new ApiError(status, errorCode, details)));
    }

    dropNextRequest(route: RouteName): void {
        this.addFault(route, () => Promise.reject(new TypeError('Network request failed')));
    }

    /** Runs the route, and then fails as a dropped connection does. */
    dropNextResponse(route: RouteName): void {
        this.addFault(route, async handleRequest => {
            handleRequest();
            throw new TypeError('Network request failed');
        });
    }

    /** The request hangs, without running the route, until it is released or times out. */
    holdNextRequest(route: RouteName): HeldRequest {
        return this.addHoldingFault(route, async (handleRequest, waitForRelease) => {
            await waitForRelease();
            return handleRequest();
        });
    }

    /** The route runs at once, and its response hangs until it is released or times out. */
    holdNextResponse(route: RouteName): HeldRequest {
        return this.addHoldingFault(route, async (handleRequest, waitForRelease) => {
            const response = handleRequest();
            await waitForRelease();
            return response;
        });
    }

    async transmitRequest(route: string, signal: AbortSignal, handleRequest: () => Response): Promise<Response> {
        this.requests.push(route);
        if (this.isDown || signal.aborted) {
            throw new TypeError('Network request failed');
        }
        const fault = this.faults.get(route)?.shift();
        if (!fault) {
            return handleRequest();
        }
        return new Promise((resolve, reject) => {
            signal.addEventListener('abort', () => reject(new Error('Aborted')));
            fault(handleRequest).then(resolve, reject);
        });
    }

    private addFault(route: RouteName, fault: Fault): void {
        this.faults.set(route, [...(this.faults.get(route) ?? []), fault]);
    }

    private addHoldingFault(
        route: RouteName,
        fault: (handleRequest: () => Response, waitForRelease: () => Promise<void>) => Promise<Response>,
    ): HeldRequest {
        const arrival = createSignal();
        const release = createSignal();
        this.addFault(route, handleRequest =>
            fault(handleRequest, () => {
                arrival.resolve();
                return release.promise;
            }),
        );
        return {arrival: arrival.promise, release: release.resolve};
    }
}
