import {device, launchSignedIn, parent, server, setOnline} from '../support/app';
import {
    getButton,
    openTab,
    pressButton,
    pressButtons,
    queryButton,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

let badge;

beforeEach(async () => {
    badge = server.addCustomBadge(server.addUser('neighbor'), {name: 'Super Soup', shareCode: 'AB10CD34'});
    await launchSignedIn();
    await openTab('Badges');
    await pressButton('Redeem a code');
});

async function findBadge(code) {
    await typeText('Badge code', code);
    await pressButton('Find badge');
}

async function scanCode(text) {
    await pressButton('Scan a QR code');
    await runUntilIdle(() => device.camera.scans.emitValue(text));
}

describe('a typed code', () => {
    test('previews the badge without adding it', async () => {
        await findBadge(' ablo-cd34 ');

        expect(screen.getByRole('heading', {name: 'Super Soup'})).toBeOnTheScreen();
        expect(badge.catalogFamilyIds).not.toContain(parent.familyId);
    });

    test('adds the badge to the Badges tab', async () => {
        await findBadge('AB10CD34');

        await pressButton('Add to our catalogue');

        expect(getButton('Super Soup')).toHaveTextContent(/Added/);
    });

    test('gives no right to stop the sharing', async () => {
        await findBadge('AB10CD34');

        await pressButtons('Add to our catalogue', 'Super Soup');

        expect(getButton('Remove from catalogue')).toBeOnTheScreen();
        expect(queryButton('Stop sharing')).toBeNull();
    });

    test('that is unknown shows "Code not found"', async () => {
        await findBadge('ZZZZZZZZ');

        expect(screen.getByRole('alert')).toHaveTextContent('Code not found');
    });

    test('loses its error when it is corrected', async () => {
        await findBadge('ZZZZZZZZ');

        await typeText('Badge code', 'AB10CD34');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('that was added before shows "Already in your catalogue"', async () => {
        badge.catalogFamilyIds.push(parent.familyId);

        await findBadge('AB10CD34');

        expect(screen.getByRole('alert')).toHaveTextContent('Already in your catalogue');
    });

    test('needs a connection', async () => {
        await setOnline(false);

        await findBadge('AB10CD34');

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    });
});

describe('the scanner', () => {
    test('previews the badge of a QR code, with a sound', async () => {
        device.soundPlayer.playSound = jest.fn();

        await scanCode(badge.shareUrl);

        expect(screen.getByRole('heading', {name: 'Super Soup'})).toBeOnTheScreen();
        expect(device.soundPlayer.playSound).toHaveBeenCalledWith('scan');
    });

    test.each(['https://example.com/menu', 'https://nibblecrate.test/links/invitation?code=ABCDEFGHJKMN'])(
        'reports %s as unrelated, and sends it nowhere',
        async text => {
            server.network.requests.length = 0;

            await scanCode(text);

            expect(screen.getByRole('alert')).toHaveTextContent(/^That QR code isn't a Nibblecrate badge/);
            expect(server.network.requests).toEqual([]);
        },
    );

    test('pauses while the app is in the background', async () => {
        await pressButton('Scan a QR code');

        await runUntilIdle(() => device.appLifecycle.setValue(false));

        expect(screen.UNSAFE_getByType(device.camera.QrScanner).props.isActive).toBe(false);
    });

    test('falls back to typing on a device without a camera', async () => {
        await pressButton('Scan a QR code');

        await runUntilIdle(screen.UNSAFE_getByType(device.camera.QrScanner).props.onUnavailable);

        expect(screen.getByRole('alert')).toHaveTextContent("The camera isn't available, so type the code below.");
    });

    test('falls back to typing when the camera is refused', async () => {
        device.camera.permission = 'denied';

        await pressButton('Scan a QR code');

        expect(screen.getByRole('alert')).toHaveTextContent("The camera isn't allowed, so type the code below.");
    });

    test('offers the system settings when the camera is refused', async () => {
        device.camera.permission = 'denied';
        device.systemSettings.openAppSettings = jest.fn();

        await pressButtons('Scan a QR code', 'Settings');

        expect(device.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    });
});
