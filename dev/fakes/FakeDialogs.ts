import type {ConfirmationOptions, Dialogs} from '../../src/services/device';

export class FakeDialogs implements Dialogs {
    readonly confirmations: ConfirmationOptions[] = [];
    readonly messages: {title: string; message: string}[] = [];
    shouldConfirm = true;

    async confirmAction(options: ConfirmationOptions): Promise<boolean> {
        this.confirmations.push(options);
        return this.shouldConfirm;
    }

    async showMessage(options: {title: string; message: string}): Promise<void> {
        this.messages.push(options);
    }
}
