import {ApiError} from '../../../src/services/errors';
import type {FakeDatabase} from './FakeDatabase';
import {createErrorResponse, type FakeNetwork} from './FakeNetwork';
import {accountRoutes} from './routes/accounts';
import {awardRoutes} from './routes/awards';
import {badgeRoutes} from './routes/badges';
import {childRoutes} from './routes/children';
import {membershipRoutes} from './routes/memberships';
import {notificationRoutes} from './routes/notifications';
import {rewardRoutes} from './routes/rewards';
import {syncRoutes} from './routes/sync';

const ROUTES = [
    ...accountRoutes,
    ...awardRoutes,
    ...badgeRoutes,
    ...childRoutes,
    ...membershipRoutes,
    ...notificationRoutes,
    ...rewardRoutes,
    ...syncRoutes,
];

interface DispatchTarget {
    database: FakeDatabase;
    network: FakeNetwork;
    notifyClients(): void;
}

async function readBody(request: Request): Promise<unknown> {
    if (request.headers.get('Content-Type')?.startsWith('multipart/form-data')) {
        const form = await request.formData();
        return {name: form.getAll('name')[0], foodId: form.getAll('foodId')[0], trivia: form.getAll('trivia')};
    }
    const text = await request.text();
    return text === '' ? undefined : JSON.parse(text);
}

export async function dispatchRequest(server: DispatchTarget, request: Request): Promise<Response> {
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;
    const route = ROUTES.find(({pattern}) => pattern.test(requestLine));
    if (!route) {
        return createErrorResponse(new ApiError(404, 'notFound'));
    }
    const routeRequest = {
        database: server.database,
        body: await readBody(request),
        id: route.pattern.exec(requestLine)?.[1] ?? '',
        query: url.searchParams,
        sessionToken: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    };
    return server.network.transmitRequest(route.name, request.signal, () => {
        try {
            const result = route.handleRequest(routeRequest);
            if (request.method !== 'GET') {
                server.notifyClients();
            }
            return result === undefined ? new Response(null, {status: 204}) : new Response(JSON.stringify(result));
        } catch (error) {
            if (error instanceof ApiError) {
                return createErrorResponse(error);
            }
            throw error;
        }
    });
}
