import type {Badge, CustomBadge, Food, Schemas} from '../entities/types';
import type {PickedImage} from './device';
import type {SessionManager} from './session/SessionManager';
import {applyCustomBadge} from './sync/serverState';

const UPLOAD_TIMEOUT_MS = 60000;

export interface NewBadge {
    name: string;
    foodId: string;
    trivia: string[];
    image: PickedImage;
}

export type BadgePreview = Schemas['BadgePreviewRead'];

/** Custom badges and foods. A `shareCode` is taken as typed or scanned, also as a whole link. */
export interface BadgeService {
    createFood(newFood: Schemas['FoodCreate']): Promise<Food>;
    createBadge(newBadge: NewBadge): Promise<CustomBadge>;
    /** Adds nothing. Rejects with `codeNotFound` or `alreadyInCatalog`, as `redeemBadge` does. */
    previewBadge(shareCode: string): Promise<BadgePreview>;
    redeemBadge(shareCode: string): Promise<CustomBadge>;
    /** Removes the badge from the user's family catalogue. For its creator, this also stops sharing it. */
    removeBadge(badgeId: string): Promise<void>;
    stopSharingBadge(badgeId: string): Promise<void>;
    /** Returns the absolute URL of an uploaded image, or null when `badge` uses bundled artwork. */
    getImageUrl(badge: Pick<Badge, 'imageUrl'>): string | null;
}

function createBadgeForm({name, foodId, trivia, image}: NewBadge): FormData {
    const form = new FormData();
    form.append('name', name);
    form.append('foodId', foodId);
    trivia.forEach(fact => form.append('trivia', fact));
    // React Native's FormData accepts a file descriptor where the standard one accepts a Blob.
    form.append('image', image.formValue as Blob);
    return form;
}

export function createBadgeService(sessions: SessionManager, apiUrl: string): BadgeService {
    return {
        async createFood(body) {
            const {api, syncLoop} = sessions.getSession();
            const food = await api.sendRequest(client => client.POST('/foods', {body}));
            // Only a pull may add the food, because only the snapshot says which children it is hidden from.
            await syncLoop.requestCycle();
            return food;
        },
        async createBadge(newBadge) {
            const session = sessions.getSession();
            const body = {...newBadge, image: newBadge.image.uri};
            const badge = await session.api.sendRequest(
                client => client.POST('/badges', {body, bodySerializer: () => createBadgeForm(newBadge)}),
                UPLOAD_TIMEOUT_MS,
            );
            await session.applyWriteResponse(state => applyCustomBadge(state, badge));
            return badge;
        },
        async previewBadge(shareCode) {
            return sessions.getSession().api.sendRequest(client => client.POST('/badges/preview', {body: {shareCode}}));
        },
        async redeemBadge(shareCode) {
            const {api, syncLoop} = sessions.getSession();
            const badge = await api.sendRequest(client => client.POST('/badges/redeem', {body: {shareCode}}));
            await syncLoop.requestCycle();
            return badge;
        },
        async removeBadge(id) {
            const {api, syncLoop} = sessions.getSession();
            await api.sendRequest(client => client.DELETE('/badges/{id}', {params: {path: {id}}}));
            await syncLoop.requestCycle();
        },
        async stopSharingBadge(id) {
            const {api, syncLoop} = sessions.getSession();
            await api.sendRequest(client => client.DELETE('/badges/{id}/share-code', {params: {path: {id}}}));
            await syncLoop.requestCycle();
        },
        getImageUrl: ({imageUrl}) => (imageUrl === null ? null : apiUrl + imageUrl),
    };
}
