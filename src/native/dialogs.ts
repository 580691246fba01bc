import {Alert} from 'react-native';

import type {Dialogs} from '../services/device';

/** `onDismiss` settles the promise when Android's Back button, an outside tap or a newer dialog closes the dialog. */
export const dialogs: Dialogs = {
    confirmAction({title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false}) {
        return new Promise(resolve => {
            Alert.alert(
                title,
                message,
                [
                    {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
                    {
                        text: confirmLabel,
                        style: isDestructive ? 'destructive' : 'default',
                        onPress: () => resolve(true),
                    },
                ],
                {cancelable: true, onDismiss: () => resolve(false)},
            );
        });
    },
    showMessage({title, message}) {
        return new Promise(resolve => {
            Alert.alert(title, message, [{text: 'OK', onPress: () => resolve()}], {
                cancelable: true,
                onDismiss: resolve,
            });
        });
    },
};
