import {FakeServer} from '../../../dev/fakes/server/FakeServer';
import {describeError} from '../../../src/services/describeError';
import {UnreachableError} from '../../../src/services/errors';
import {restartApp, setOnline, setUpFamily, startSignedInApp} from '../harness';

const enterPin = (app, pin) => app.pin.verifyPin(pin).then(() => 'accepted', describeError);

async function enterWrongPins(app, count) {
    for (let index = 0; index < count; index++) {
        await enterPin(app, '0000');
    }
}

async function setUpStoredPin() {
    const family = await setUpFamily();
    await family.app.pin.verifyPin('1234');
    return family;
}

test('creating a PIN sets hasPin', async () => {
    const app = await startSignedInApp(new FakeServer(), 'parent');

    await app.pin.createPin('2468');

    expect(app.getState().user.hasPin).toBe(true);
});

test('creating a PIN again after a lost response succeeds', async () => {
    const server = new FakeServer();
    const app = await startSignedInApp(server, 'parent');
    server.network.dropNextResponse('PUT /account/pin');
    await expect(app.pin.createPin('2468')).rejects.toBeInstanceOf(UnreachableError);

    await app.pin.createPin('2468');

    expect(app.childMode.canStartChildMode()).toBe(true);
});

test('creating a PIN does not replace one that another device has set', async () => {
    const {app} = await setUpFamily();

    await expect(app.pin.createPin('2468')).rejects.toMatchObject({errorCode: 'wrongPin'});
});

test('two devices store different hashes of one PIN', async () => {
    const {server, app} = await setUpStoredPin();
    const otherApp = await startSignedInApp(server, 'parent');
    const readDigest = ({device}) => JSON.parse(device.secureStorage.entries.get('session.v1')).pinHash.digest;

    await otherApp.pin.verifyPin('1234');

    expect(readDigest(otherApp)).not.toBe(readDigest(app));
});

test.each([
    ['1234', 'accepted'],
    ['0000', "That PIN isn't right. 4 tries left."],
])('offline, the stored hash answers %s with: %s', async (pin, expectedResult) => {
    const {app} = await setUpStoredPin();
    await setOnline(app, false);

    expect(await enterPin(app, pin)).toBe(expectedResult);
});

test('a device without the hash needs a connection', async () => {
    const {app} = await setUpFamily();
    await setOnline(app, false);

    expect(await enterPin(app, '1234')).toBe("You're offline");
});

test('the stored hash answers when the server hangs', async () => {
    const {server, app} = await setUpStoredPin();
    server.network.holdNextRequest('POST /account/pin/verify');

    const result = enterPin(app, '1234');
    await jest.advanceTimersByTimeAsync(2500);

    expect(await result).toBe('accepted');
});

test('an online check replaces the hash of a PIN that was changed on another device', async () => {
    const {server, app, parent} = await setUpStoredPin();
    server.setPin(parent, '2468');

    await app.pin.verifyPin('2468');

    await setOnline(app, false);
    expect(await enterPin(app, '1234')).toBe("That PIN isn't right. 4 tries left.");
});

test('a changed PIN works offline', async () => {
    const {app} = await setUpFamily();

    await app.pin.changePin('1234', '2468');

    await setOnline(app, false);
    expect(await enterPin(app, '2468')).toBe('accepted');
});

test('wrong entries online and offline count towards one lockout', async () => {
    const {app} = await setUpStoredPin();
    await enterWrongPins(app, 3);
    await setOnline(app, false);

    await enterWrongPins(app, 2);

    expect(await enterPin(app, '1234')).toBe('Too many wrong PINs. Try again in 1 minute.');
});

test('the lockout survives a restart', async () => {
    const {server, app} = await setUpStoredPin();
    await setOnline(app, false);
    await enterWrongPins(app, 5);

    const restartedApp = await restartApp(server, app);

    expect(await enterPin(restartedApp, '1234')).toBe('Too many wrong PINs. Try again in 1 minute.');
});

test('a wrong entry after a lockout doubles it', async () => {
    const {app} = await setUpStoredPin();
    await setOnline(app, false);
    await enterWrongPins(app, 5);

    jest.advanceTimersByTime(60_000);

    expect(await enterPin(app, '0000')).toBe("That PIN isn't right. Try again in 2 minutes.");
});

test('a correct entry resets the count', async () => {
    const {app} = await setUpStoredPin();
    await enterWrongPins(app, 4);

    await app.pin.verifyPin('1234');

    expect(await enterPin(app, '0000')).toBe("That PIN isn't right. 4 tries left.");
});

test("the stored hash does not bypass the server's lockout", async () => {
    const {server, app} = await setUpStoredPin();

    await enterWrongPins(await startSignedInApp(server, 'parent'), 5);

    expect(await enterPin(app, '1234')).toBe('Too many wrong PINs. Try again in 1 minute.');
});

test('a reset by emailed code ends the lockout', async () => {
    const {server, app} = await setUpStoredPin();
    await enterWrongPins(app, 5);
    await app.pin.requestResetCode();

    await app.pin.resetPinWithCode(server.getEmailCode('alex@example.com'), '2468');

    expect(await enterPin(app, '2468')).toBe('accepted');
});

test('an account without an address resets its PIN through its provider', async () => {
    const server = new FakeServer();
    server.setPin(server.addUser('parent', {email: null, provider: 'facebook'}), '1234');
    const app = await startSignedInApp(server, 'parent');

    await app.pin.resetPinWithProvider('2468');

    expect(await enterPin(app, '2468')).toBe('accepted');
});
