import {device, launchSignedIn, parent, server} from '../support/app';
import {openAwardForm, openChildMenu, openProfile, openSettings} from '../support/flows';
import {
    getButton,
    getText,
    openTab,
    pressBack,
    pressButton,
    pressButtons,
    pressButtonTwice,
    pressControl,
    screen,
    typeText,
} from '../support/screen';

describe('the discard guard', () => {
    beforeEach(async () => {
        server.addChild(parent);
        device.dialogs.shouldConfirm = false;
        await launchSignedIn();
    });

    test.each([
        ['child', () => pressButton('New child'), 'Name'],
        ['reward', () => openProfile('Rewards').then(() => pressButton('Make a reward together')), 'Reward'],
        ['badge', () => openTab('Badges').then(() => pressButton('Make a badge')), 'Badge name'],
        ['invitation', () => openChildMenu('Sharing', 'Invite someone'), 'Their email address'],
        ['display name', () => openSettings('Alex'), 'Name'],
    ])('keeps the %s form when Cancel is not confirmed', async (_formName, openForm, fieldLabel) => {
        await openForm();
        await typeText(fieldLabel, 'Draft');

        await pressButton('Cancel');

        expect(device.dialogs.confirmations).toMatchObject([{title: 'Discard your changes?'}]);
        expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Draft');
    });

    test('keeps a note when Back is not confirmed', async () => {
        await openAwardForm('Carrot');
        await typeText('Note', 'Draft');

        await pressBack();

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
    });

    test('keeps a ticked allergen when Back is not confirmed', async () => {
        await openChildMenu('Food settings');
        await pressControl('checkbox', 'Peanuts');

        await pressBack();

        expect(screen.getByRole('checkbox', {name: 'Peanuts'})).toBeChecked();
    });

    test('closes the form once confirmed', async () => {
        device.dialogs.shouldConfirm = true;
        await pressButton('New child');
        await typeText('Name', 'Draft');

        await pressButton('Cancel');

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    });

    test('closes an untouched form without a question', async () => {
        await pressButtons('New child', 'Cancel');

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
        expect(device.dialogs.confirmations).toEqual([]);
    });
});

test.each(['New child', 'Award a badge'])('a double tap on "%s" opens one modal', async buttonName => {
    server.addChild(parent);
    await launchSignedIn();

    await pressButtonTwice(buttonName);
    await pressButton('Cancel');

    expect(getButton('Mia, 0 points')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
    const renderError = new Error('the web view failed to render');
    let consoleSpy;

    beforeEach(async () => {
        // React logs each error that a boundary catches.
        consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
        device.crashReporter.reportError = jest.fn();
        device.WebView = () => {
            throw renderError;
        };
        server.addChild(parent);
        await launchSignedIn();
        await openTab('Recipes');
        await pressButton('Open the recipe for Carrot sticks');
    });

    afterEach(() => {
        consoleSpy.mockRestore();
    });

    test('is replaced by the error screen', () => {
        expect(getText('Oops, we dropped the crate')).toBeOnTheScreen();
    });

    test('is reported once', () => {
        expect(device.crashReporter.reportError.mock.calls).toEqual([[renderError]]);
    });

    test('is rendered again by "Try again"', async () => {
        device.WebView = () => null;

        await pressButton('Try again');

        expect(getText('Check the ingredients and your labels.')).toBeOnTheScreen();
    });
});
