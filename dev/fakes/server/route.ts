import type {User} from '../../../src/entities/types';
import type {paths} from '../../../src/generated/api';
import {ApiError} from '../../../src/services/errors';
import type {Account, FakeDatabase} from './FakeDatabase';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type ContentOf<Message> = Message extends {content: infer Content} ? Content[keyof Content] : void;
type RequestBody<Operation> = Operation extends {requestBody: infer Body} ? ContentOf<Body> : undefined;
type ResponseBody<Operation> = Operation extends {responses: infer Responses}
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;

export interface RouteRequest<Body = unknown> {
    database: FakeDatabase;
    body: Body;
    /** The value of the path's parameter. No route has more than one. */
    id: string;
    query: URLSearchParams;
    sessionToken: string;
}

export interface Route {
    /** For example `PATCH /awards/{id}`. */
    name: string;
    /** Matches the method and path of a request, and captures the path's parameter. */
    pattern: RegExp;
    handleRequest(request: RouteRequest): unknown;
}

/** Every route of the API, written as `PATCH /awards/{id}`. */
export type RouteName = {
    [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends undefined ? never : `${Uppercase<M>} ${Path}`;
    }[Method];
}[keyof paths];

export function definePublicRoute<M extends Method, Path extends keyof paths>(
    method: M,
    path: Path,
    handleRequest: (request: RouteRequest<RequestBody<paths[Path][M]>>) => ResponseBody<paths[Path][M]>,
): Route {
    const name = `${method.toUpperCase()} ${path}`;
    return {name, pattern: new RegExp(`^${name.replace(/\{\w+\}/, '([^/]+)')}$`), handleRequest};
}

export function defineRoute<M extends Method, Path extends keyof paths>(
    method: M,
    path: Path,
    handleRequest: (
        request: RouteRequest<RequestBody<paths[Path][M]>> & {account: Account; user: User},
    ) => ResponseBody<paths[Path][M]>,
): Route {
    return definePublicRoute(method, path, request => {
        const {database, sessionToken} = request;
        const account = database.findAccount(database.userIdsBySessionToken.get(sessionToken));
        if (!account) {
            throw new ApiError(401, 'unauthenticated');
        }
        return handleRequest({...request, account, user: account.user});
    });
}
