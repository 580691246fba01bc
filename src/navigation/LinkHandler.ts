import {type AppLink, parseLink} from '../entities/links';
import {describeUnsentChanges} from '../entities/wording';
import type {Services} from '../services/createServices';
import {describeError} from '../services/describeError';
import {PENDING_URL_KEY} from '../services/storage/storageKeys';
import {selectUnsentCount} from '../services/store/selectors';
import {selectAudience} from './access';
import {showCrate} from './handOver';
import type {Router} from './Router';

type LinkTarget = AppLink | {type: 'notification'; childId: string};

/** Opens links and pressed notifications. One that needs an adult waits until an adult is signed in. */
export class LinkHandler {
    private readonly services: Services;
    private readonly router: Router;
    private pendingTargets: LinkTarget[] = [];

    constructor(services: Services, router: Router) {
        this.services = services;
        this.router = router;
        services.device.deepLinks.subscribe(url => this.openUrl(url));
        services.device.localNotifications.subscribeToPress(childId => this.addTarget({type: 'notification', childId}));
        services.store.subscribe(() => this.openReadyTargets());
    }

    async openInitialUrl(): Promise<void> {
        const {deepLinks, secureStorage} = this.services.device;
        this.openReadyTargets();
        const storedUrl = await secureStorage.getItem(PENDING_URL_KEY);
        new Set([storedUrl, await deepLinks.getInitialUrl()]).forEach(url => this.openUrl(url ?? ''));
    }

    private openUrl(url: string): void {
        const {device, store} = this.services;
        const link = parseLink(url);
        if (!link) {
            return;
        }
        if (link.type !== 'signIn' && store.getState().sessionStatus === 'signedOut') {
            // The system may end the app while the user fetches the sign-in email.
            device.secureStorage.setItem(PENDING_URL_KEY, url).catch(device.crashReporter.reportError);
            this.router.setToast({message: `Sign in to open your ${link.type}`});
        }
        this.addTarget(link);
    }

    private addTarget(target: LinkTarget): void {
        this.pendingTargets = [...this.pendingTargets.filter(({type}) => type !== target.type), target];
        this.openReadyTargets();
    }

    private openReadyTargets(): void {
        const readyTargets = this.pendingTargets.filter(target => this.isTargetReady(target));
        this.pendingTargets = this.pendingTargets.filter(target => !readyTargets.includes(target));
        readyTargets.forEach(target => this.openTarget(target));
    }

    private isTargetReady({type}: LinkTarget): boolean {
        const state = this.services.store.getState();
        if (!this.router.hasRoot || state.sessionStatus === 'loading') {
            return false;
        }
        const audience = selectAudience(state);
        // A notification never waits: the router drops it when the audience may not see that child.
        return type === 'notification' || audience === 'adult' || (type === 'signIn' && audience === 'signedOut');
    }

    private openTarget(target: LinkTarget): Promise<void> {
        const {secureStorage, crashReporter} = this.services.device;
        if (target.type === 'invitation' || target.type === 'badge') {
            secureStorage.removeItem(PENDING_URL_KEY).catch(crashReporter.reportError);
        }
        switch (target.type) {
            case 'signIn':
                return this.signInFromLink(target.email, target.code);
            case 'invitation':
                return this.router.showModal('Sharing/Accept', {inviteCode: target.code});
            case 'badge':
                return this.router.showModal('Badges/Redeem', {shareCode: target.code});
            case 'notification':
                return showCrate({services: this.services, router: this.router}, target.childId).catch(error =>
                    this.router.setToast({message: describeError(error)}),
                );
        }
    }

    private async signInFromLink(email: string, code: string): Promise<void> {
        if (!(await this.confirmAccountSwitch(email))) {
            return;
        }
        try {
            await this.services.session.signInWithEmailCode(email, code);
        } catch (error) {
            const message = describeError(error);
            await this.services.device.dialogs.showMessage({title: "That link didn't sign you in", message});
        }
    }

    private async confirmAccountSwitch(email: string): Promise<boolean> {
        const state = this.services.store.getState();
        if (!state.user) {
            return true;
        }
        if (state.user.email?.toLowerCase() === email.toLowerCase()) {
            this.router.setToast({message: "You're already signed in"});
            return false;
        }
        const warning = describeUnsentChanges(selectUnsentCount(state));
        return this.services.device.dialogs.confirmAction({
            title: 'Switch account?',
            message: `This link signs out ${state.user.displayName} and signs in ${email}. ${warning}`.trim(),
            confirmLabel: 'Switch',
        });
    }
}
