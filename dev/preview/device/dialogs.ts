import type {Dialogs} from '../../../src/services/device';
import {requestChoice} from './Sheet';

export const dialogs: Dialogs = {
    confirmAction: ({title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive}) =>
        requestChoice(title, message, [
            {label: confirmLabel, value: true, isDestructive},
            {label: cancelLabel, value: false},
        ]),
    showMessage: ({title, message}) => requestChoice(title, message, [{label: 'OK', value: undefined}]),
};
