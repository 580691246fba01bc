import {randomUUID} from 'node:crypto';
import {openAsBlob} from 'node:fs';
import path from 'node:path';
import createClient, {type Client} from 'openapi-fetch';
import type {Award, Child, Invitation, Rarity, Redemption, Reward} from '../../src/entities/types';
import type {components, paths} from '../../src/generated/api';
import {createEmailAddress} from './emails';
import {AWARD_ID_SUFFIXES} from './rarity';
import {API_URL, PROJECT_ROOT} from './servers';

type Schemas = components['schemas'];
type AwardFields = Partial<Schemas['AwardCreate']> & {rarity?: Rarity};

export const PIN = '1234';
/** Tests share the dev server's demo accounts, so they only read them. */
export const DEMO_PARENT = {identityToken: 'demo-parent'};
export const DEMO_THERAPIST = {identityToken: 'demo-therapist'};
export const BADGE_IMAGE_PATH = path.join(PROJECT_ROOT, 'assets/badges/soup.webp');

async function readData<Data>(request: Promise<{data?: Data; error?: unknown; response: Response}>): Promise<Data> {
    const {data, error, response} = await request;
    if (!response.ok) {
        throw new Error(`${response.url} returned status ${response.status}: ${JSON.stringify(error)}`);
    }
    return data as Data;
}

/** One user's session on the HTTP API, with which a test arranges data and reads what the server stored. */
export class Account {
    private constructor(
        readonly identityToken: string,
        private readonly client: Client<paths>,
    ) {}

    static async create(displayName: string): Promise<Account> {
        const identityToken = randomUUID();
        const {sessionToken} = await readData(
            createClient<paths>({baseUrl: API_URL}).POST('/auth/{provider}', {
                params: {path: {provider: 'apple'}},
                body: {identityToken, displayName},
            }),
        );
        const headers = {Authorization: `Bearer ${sessionToken}`};
        return new Account(identityToken, createClient<paths>({baseUrl: API_URL, headers}));
    }

    createPin(): Promise<void> {
        return readData(this.client.PUT('/account/pin', {body: {pin: PIN}}));
    }

    /** Defaults to Mia, who is nine and collects points. */
    createChild(fields: Partial<Schemas['ChildCreate']> = {}): Promise<Child> {
        const birthYear = new Date().getFullYear() - 9;
        const body = {name: 'Mia', birthYear, currency: 'points' as const, avatarColor: '#FFD3A8', ...fields};
        return readData(this.client.POST('/children', {body}));
    }

    updateChild({id}: Child, body: Schemas['ChildUpdate']): Promise<Child> {
        return readData(this.client.PATCH('/children/{id}', {params: {path: {id}}, body}));
    }

    deleteChild({id}: Child): Promise<void> {
        return readData(this.client.DELETE('/children/{id}', {params: {path: {id}}}));
    }

    /** Defaults to a common carrot badge with a base amount of 10. */
    createSealedAward(child: Child, {rarity = 'common', ...fields}: AwardFields = {}): Promise<Award> {
        const createdAt = fields.createdAt ?? new Date().toISOString();
        const body = {
            id: randomUUID().slice(0, -8) + AWARD_ID_SUFFIXES[rarity],
            childId: child.id,
            badgeId: 'carrot',
            baseAmount: 10,
            currency: child.currency,
            createdAt,
            tastingDate: createdAt.slice(0, 10),
            ...fields,
        };
        return readData(this.client.POST('/awards', {body}));
    }

    async createOpenedAward(child: Child, fields: AwardFields = {}): Promise<Award> {
        return this.updateAward(await this.createSealedAward(child, fields), {state: 'opened'});
    }

    updateAward({id}: Award, body: Schemas['AwardUpdate']): Promise<Award> {
        return readData(this.client.PATCH('/awards/{id}', {params: {path: {id}}, body}));
    }

    createReward(child: Child, title: string, cost: number): Promise<Reward> {
        return readData(this.client.POST('/rewards', {body: {childId: child.id, title, cost}}));
    }

    redeemReward({id, cost}: Reward): Promise<Redemption> {
        const body = {id: randomUUID(), rewardId: id, expectedCost: cost, pin: PIN};
        return readData(this.client.POST('/redemptions', {body}));
    }

    async createBadge(name: string, foodId: string): Promise<Schemas['CustomBadgeRead']> {
        const form = new FormData();
        form.append('name', name);
        form.append('foodId', foodId);
        form.append('trivia', 'Gran makes it every Sunday.');
        form.append('image', await openAsBlob(BADGE_IMAGE_PATH));
        // The generated type describes the fields, and the client sends a FormData body unchanged.
        return readData(this.client.POST('/badges', {body: form as never}));
    }

    createInvitation(child: Child, email = createEmailAddress()): Promise<Invitation> {
        return readData(this.client.POST('/memberships', {body: {childId: child.id, email, role: 'carer'}}));
    }

    /** Returns a new account that has accepted an invitation to `child`. */
    async createCarer(child: Child, displayName = 'Grandma'): Promise<Account> {
        const {inviteCode} = await this.createInvitation(child);
        const carer = await Account.create(displayName);
        await readData(carer.client.POST('/memberships/accept', {body: {inviteCode}}));
        return carer;
    }

    readHistory({id}: Child): Promise<Schemas['HistoryPageRead']> {
        return readData(this.client.GET('/children/{id}/history', {params: {path: {id}}}));
    }

    readCatalog(): Promise<Schemas['CatalogRead']> {
        return readData(this.client.GET('/catalog'));
    }
}
