import {Alert} from 'react-native';

import {dialogs} from '../../src/native/dialogs';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

function openConfirmation(options = {}) {
    const answer = dialogs.confirmAction({title: 'Delete Mia?', message: '', confirmLabel: 'Delete', ...options});
    const [, , buttons, {onDismiss}] = showAlert.mock.lastCall;
    return {answer, buttons, onDismiss};
}

test.each([
    ['Delete', true],
    ['Cancel', false],
])('resolves a press on %s to %p', async (label, expected) => {
    const {answer, buttons} = openConfirmation();

    buttons.find(button => button.text === label).onPress();

    expect(await answer).toBe(expected);
});

test('treats a dismissed confirmation as a cancel', async () => {
    const {answer, onDismiss} = openConfirmation();

    onDismiss();

    expect(await answer).toBe(false);
});

test('marks the button of a destructive action', () => {
    const {buttons} = openConfirmation({isDestructive: true});

    expect(buttons.map(button => button.style)).toEqual(['cancel', 'destructive']);
});
