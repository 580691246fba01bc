import type {IdentityProvider, ProviderCredential, ProviderSignIn} from '../../services/device';
import {requestAppleCredential} from './apple';
import {requestFacebookCredential} from './facebook';
import {requestGoogleCredential} from './google';

const PROVIDER_FLOWS: Record<IdentityProvider, () => Promise<ProviderCredential | null>> = {
    apple: requestAppleCredential,
    google: requestGoogleCredential,
    facebook: requestFacebookCredential,
};

export const providerSignIn: ProviderSignIn = {
    requestCredential: provider => PROVIDER_FLOWS[provider](),
};
