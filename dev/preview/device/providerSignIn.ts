import type {ProviderCredential, ProviderSignIn} from '../../../src/services/device';
import {requestChoice} from './Sheet';

/** Offers the dev server's test logins in place of a provider's sign-in flow. */
export const providerSignIn: ProviderSignIn = {
    requestCredential: () =>
        requestChoice<ProviderCredential | null>('Test login', 'This stands in for the provider’s own sign-in.', [
            {label: 'New account', value: {identityToken: `new-${crypto.randomUUID()}`, displayName: 'Robin'}},
            {label: 'Demo parent', value: {identityToken: 'demo-parent'}},
            {label: 'Demo therapist', value: {identityToken: 'demo-therapist'}},
            {label: 'Demo carer', value: {identityToken: 'demo-carer'}},
            {label: 'Cancel', value: null},
        ]),
};
