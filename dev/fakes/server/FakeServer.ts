import type {
    Award,
    Child,
    CustomBadge,
    Invitation,
    Membership,
    MembershipRole,
    Redemption,
    Reward,
    Schemas,
    User,
} from '../../../src/entities/types';
import {buildAward} from './builders';
import {dispatchRequest} from './dispatchRequest';
import {FakeDatabase, getRow} from './FakeDatabase';
import {FakeNetwork} from './FakeNetwork';
import {FakeSocket} from './FakeSocket';
import {normalizeEmail} from './normalization';
import {storePin} from './routes/accounts';
import {insertAward, updateAward} from './routes/awards';
import {insertCustomBadge} from './routes/badges';
import {insertChild, updateChild} from './routes/children';
import {insertInvitation, insertMember} from './routes/memberships';
import {insertRedemption, insertReward} from './routes/rewards';

/**
 * An in-memory server with the API's routes. It accepts any identity token, and keeps one user for each.
 *
 * Its methods act as another member's device would: they return the stored row, and tell connected apps to pull.
 */
export class FakeServer {
    readonly apiUrl = 'https://nibblecrate.test';
    readonly database = new FakeDatabase();
    readonly network = new FakeNetwork();
    readonly sockets: FakeSocket[] = [];
    /** While false, apps learn of changes only by pulling. */
    areLiveUpdatesEnabled = true;

    readonly fetch = (request: Request): Promise<Response> => dispatchRequest(this, request);

    readonly createWebSocket = (): FakeSocket => {
        const socket = new FakeSocket(this.database);
        this.sockets.push(socket);
        return socket;
    };

    notifyClients(): void {
        if (this.areLiveUpdatesEnabled) {
            this.sockets.forEach(socket => socket.notifyClient('changed'));
        }
    }

    /** The address defaults to the lowercase display name at example.com. */
    addUser(identityToken: string, fields: Partial<User> = {}): User {
        const email = `${(fields.displayName ?? 'Alex').toLowerCase()}@example.com`;
        return this.database.getOrCreateAccount(identityToken, {email, ...fields}).user;
    }

    setPin(user: User, pin: string): void {
        const accounts = this.database.accounts.filter(account => account.user.id === user.id);
        this.runWrite(() => accounts.forEach(account => storePin(account, pin)));
    }

    /** Makes every later request of a signed-in app fail with a 401. */
    expireSessions(): void {
        this.runWrite(() => this.database.userIdsBySessionToken.clear());
    }

    /** Returns the latest sign-in, PIN reset or invitation code that was sent to `email`. */
    getEmailCode(email: string): string {
        const code = this.database.codesByEmail.get(normalizeEmail(email));
        if (code === undefined) {
            throw new Error(`no code was sent to ${email}`);
        }
        return code;
    }

    addChild(owner: User, fields: Partial<Child> = {}): Child {
        return this.runWrite(() => insertChild(this.database, owner, fields));
    }

    updateChild(child: Child, changes: Partial<Child>): void {
        this.runWrite(() => updateChild(this.database, child.id, changes));
    }

    deleteChild(child: Child): void {
        this.runWrite(() => this.database.deleteChild(child.id));
    }

    /** Adds an opened carrot award of 10 points or 1 star from the family owner, unless `fields` says otherwise. */
    addAward(child: Child, fields: Partial<Award> = {}): Award {
        const {id: childId, familyId, currency, currencyEpoch} = getRow(this.database.children, child.id);
        const awardedBy = this.database.accounts.find(({user}) => user.familyId === familyId)?.user.id ?? null;
        const baseAmount = currency === 'stars' ? 1 : 10;
        const award = buildAward({childId, currency, currencyEpoch, awardedBy, baseAmount, ...fields});
        return this.runWrite(() => insertAward(this.database, award));
    }

    /** Opens, voids or edits `award`. */
    updateAward(award: Award, changes: Schemas['AwardUpdate']): void {
        this.runWrite(() => updateAward(this.database, award.id, changes));
    }

    addReward(child: Child, fields: Partial<Reward> = {}): Reward {
        return this.runWrite(() => insertReward(this.database, {childId: child.id, ...fields}));
    }

    updateReward(reward: Reward, changes: Partial<Reward>): void {
        this.runWrite(() => Object.assign(getRow(this.database.rewards, reward.id), changes));
    }

    addRedemption(reward: Reward, fields: Partial<Redemption> = {}): Redemption {
        return this.runWrite(() => insertRedemption(this.database, reward, fields));
    }

    addMember(child: Child, user: User, role: MembershipRole = 'carer'): Membership {
        return this.runWrite(() => insertMember(this.database, user, {childId: child.id, role}));
    }

    addInvitation(child: Child, email: string, role: MembershipRole = 'carer'): Invitation {
        return this.runWrite(() => insertInvitation(this.database, {childId: child.id, email, role}));
    }

    revokeMembership(membership: Membership): void {
        this.runWrite(() => Object.assign(getRow(this.database.memberships, membership.id), {status: 'revoked'}));
    }

    addCustomBadge(creator: User, fields: Partial<CustomBadge> = {}): CustomBadge {
        return this.runWrite(() => insertCustomBadge(this.database, creator, fields));
    }

    private runWrite<T>(write: () => T): T {
        const result = write();
        this.notifyClients();
        return result;
    }
}
