import type {Award, Child, Currency, Membership, MembershipRole, Redemption} from '../../src/entities/types';
import {ApiClient} from '../../src/services/ApiClient';

export const PIN = '1234';
export const MEMBER_NAMES = {parent: 'parent', coParent: 'co-parent', carer: 'carer'};

export interface ServerLedger {
    child: Child;
    awards: Award[];
    redemptions: Redemption[];
}

async function createSignedInClient(apiUrl: string, identityToken: string): Promise<ApiClient> {
    const connection = {apiUrl, fetch, isOnline: () => true};
    const {sessionToken} = await new ApiClient(connection).sendRequest(client =>
        client.POST('/auth/{provider}', {params: {path: {provider: 'google'}}, body: {identityToken}}),
    );
    const api = new ApiClient(connection, {sessionToken});
    await api.sendRequest(client => client.PUT('/account/pin', {body: {pin: PIN}}));
    return api;
}

/** Sets up, changes and reads the simulated family over a connection without faults. */
export class Family {
    readonly childIds: string[] = [];
    private readonly carerMemberships = new Map<string, Membership>();

    private constructor(
        private readonly parent: ApiClient,
        private readonly coParent: ApiClient,
        private readonly carer: ApiClient,
    ) {}

    static async createFamily(apiUrl: string): Promise<Family> {
        const family = new Family(
            await createSignedInClient(apiUrl, MEMBER_NAMES.parent),
            await createSignedInClient(apiUrl, MEMBER_NAMES.coParent),
            await createSignedInClient(apiUrl, MEMBER_NAMES.carer),
        );
        await family.addChild('Mia', 'points');
        await family.addChild('Leo', 'stars');
        return family;
    }

    async addCarer(childId: string): Promise<void> {
        this.carerMemberships.set(childId, await this.addMember(childId, this.carer, 'carer'));
    }

    async revokeCarer(childId: string): Promise<void> {
        const id = this.carerMemberships.get(childId)?.id ?? '';
        await this.parent.sendRequest(client => client.DELETE('/memberships/{id}', {params: {path: {id}}}));
    }

    async readLedger(id: string, afterRevision = 0): Promise<ServerLedger> {
        const {child, awards, redemptions, revision} = await this.parent.sendRequest(client =>
            client.GET('/children/{id}/history', {params: {path: {id}, query: {afterRevision}}}),
        );
        if (child) {
            return {child, awards, redemptions};
        }
        const rest = await this.readLedger(id, revision);
        return {...rest, awards: [...awards, ...rest.awards], redemptions: [...redemptions, ...rest.redemptions]};
    }

    private async addChild(name: string, currency: Currency): Promise<void> {
        const {id: childId} = await this.parent.sendRequest(client =>
            client.POST('/children', {body: {name, currency, birthYear: 2020, avatarColor: '#FFD3A8'}}),
        );
        await this.parent.sendRequest(client =>
            client.POST('/rewards', {body: {childId, cost: 1, title: 'Park trip', imageName: 'reward-playground'}}),
        );
        await this.addMember(childId, this.coParent, 'owner');
        await this.addCarer(childId);
        this.childIds.push(childId);
    }

    private async addMember(childId: string, member: ApiClient, role: MembershipRole): Promise<Membership> {
        const {inviteCode} = await this.parent.sendRequest(client =>
            client.POST('/memberships', {body: {childId, role, email: `${role}@example.com`}}),
        );
        return member.sendRequest(client => client.POST('/memberships/accept', {body: {inviteCode}}));
    }
}
