import {device, launchSignedIn, parent, server, setOnline} from '../support/app';
import {launchInChildMode, openProfile, revealCrate, sealCrate, skipOpening} from '../support/flows';
import {enableReducedMotion, setAwardRarity} from '../support/libraryMocks';
import {
    advanceTime,
    getButton,
    getText,
    openTab,
    pressButton,
    pressButtons,
    pressButtonTwice,
    queryButton,
    queryText,
    runUntilIdle,
    screen,
    toggleSwitch,
} from '../support/screen';

let child;
let playedSounds;

beforeEach(() => {
    child = server.addChild(parent);
    playedSounds = [];
    device.soundPlayer.playSound = name => playedSounds.push(name);
});

function launchWithCrate(fields) {
    server.addAward(child, {state: 'sealed', ...fields});
    return launchSignedIn();
}

/** Each phase starts its timer in an effect, so the clock advances in steps. */
async function finishOpening() {
    for (let step = 0; step < 3; step += 1) {
        await advanceTime(800);
    }
}

describe('the reveal', () => {
    test.each([
        ['common', 'COMMON', 10],
        ['rare', 'RARE ×2', 20],
        ['superRare', 'SUPER RARE ×3', 30],
    ])('shows the badge, frame, amount and fact of a %s award', async (rarity, expectedFrame, expectedAmount) => {
        await launchSignedIn();
        setAwardRarity(rarity);
        await sealCrate('Carrot');

        await revealCrate();

        expect(getText('Carrot Cruncher')).toBeOnTheScreen();
        expect(getText(expectedFrame)).toBeOnTheScreen();
        expect(getText(`+${expectedAmount}`)).toBeOnTheScreen();
        expect(getText('Carrots can be purple.')).toBeOnTheScreen();
    });

    test('ends by itself, and the amount is then in the balance', async () => {
        await launchWithCrate();

        await pressButtons('Open Mia’s crate', 'Tap to open');
        await finishOpening();
        await pressButton('Hooray!');

        expect(getButton('Mia, 10 points')).toBeOnTheScreen();
        expect(screen.queryByTestId('crateDot')).toBeNull();
    });

    test('skips to its end at a second tap', async () => {
        await launchWithCrate();

        await pressButton('Open Mia’s crate');
        await skipOpening();

        expect(getButton('Hooray!')).toBeOnTheScreen();
    });

    test('is not skipped by a tap that lands twice', async () => {
        await launchWithCrate();

        await pressButtons('Open Mia’s crate', 'Tap to open', 'Skip ahead');

        expect(queryButton('Hooray!')).toBeNull();
    });

    test('counts a double tap once', async () => {
        await launchWithCrate();
        await pressButton('Open Mia’s crate');

        await pressButtonTwice('Tap to open');

        expect(server.network.requests.filter(route => route === 'PATCH /awards/{id}')).toHaveLength(1);
        expect(child.balance).toBe(10);
    });

    test('has no shaking phase with reduced motion', async () => {
        enableReducedMotion();
        await launchWithCrate();

        await pressButtons('Open Mia’s crate', 'Tap to open');

        expect(getButton('Hooray!')).toBeOnTheScreen();
        expect(playedSounds).toEqual(['reveal']);
    });

    test("plays the rarity's sound once", async () => {
        await launchWithCrate({rarity: 'rare'});

        await revealCrate();

        expect(playedSounds).toEqual(['shake', 'revealRare']);
    });

    test('is silent when Sounds is switched off', async () => {
        await launchWithCrate();
        await openTab('Settings');
        await toggleSwitch('Sounds');
        await openTab('Family');

        await revealCrate();

        expect(playedSounds).toEqual([]);
    });

    test('counts stars one by one', async () => {
        server.updateChild(child, {currency: 'stars'});
        await launchWithCrate({baseAmount: 3});

        await pressButtons('Open Mia’s crate', 'Tap to open');
        await finishOpening();
        await finishOpening();

        expect(screen.getByLabelText('You earned 3 stars')).toBeOnTheScreen();
        expect(playedSounds).toEqual(['shake', 'reveal', 'count', 'count', 'count']);
    });

    test.each([
        [0, 'First try. So brave!'],
        [4, "That's 5 tries. Amazing!"],
    ])('cheers the try that follows %i others', async (earlierCount, expectedText) => {
        Array.from({length: earlierCount}).forEach(() => server.addAward(child, {tastingDate: '2027-01-10'}));
        await launchWithCrate();

        await revealCrate();

        expect(getText(expectedText)).toBeOnTheScreen();
    });

    test('cheers the target', async () => {
        child.targetBadgeId = 'carrot';
        await launchWithCrate();

        await revealCrate();

        expect(getText('First try. You hit your target!')).toBeOnTheScreen();
    });

    test('shows the way to the cheapest reward that is still out of reach', async () => {
        [10, 90, 25].forEach(cost => server.addReward(child, {cost}));
        await launchWithCrate();

        await revealCrate();

        expect(getText(/ to go$/)).toHaveTextContent('15 to go');
    });

    test('continues with the next crate, oldest first', async () => {
        server.addAward(child, {state: 'sealed', badgeId: 'broccoli'});
        await launchWithCrate({createdAt: '2027-01-10T12:00:00.000Z'});
        await revealCrate();

        await pressButton('Open the next crate');
        await skipOpening();

        expect(getText('Broccoli Boss')).toBeOnTheScreen();
    });

    test('works offline, and the server later confirms what the child saw', async () => {
        await launchSignedIn();
        await setOnline(false);
        setAwardRarity('rare');
        await sealCrate('Carrot');
        await revealCrate();

        await setOnline(true);

        expect(getText('+20')).toBeOnTheScreen();
        expect(server.database.awards).toMatchObject([
            {state: 'opened', rarity: 'rare', amount: 20, triviaShown: 'Carrots can be purple.'},
        ]);
    });
});

describe('a quest', () => {
    test('shows its progress on the reveal', async () => {
        await launchWithCrate();

        await revealCrate();

        expect(screen.getByRole('progressbar', {name: 'Crunch Club'})).toHaveAccessibilityValue({now: 1, max: 2});
    });

    describe('that is completed', () => {
        beforeEach(async () => {
            server.addAward(child, {badgeId: 'cucumber'});
            await launchWithCrate();
            await revealCrate();
            await pressButton('Open the next crate');
        });

        test('adds a golden crate', () => {
            expect(getText('A golden crate for Mia!')).toBeOnTheScreen();
        });

        test('offers "Hand to" on that crate too', () => {
            expect(getButton('Hand to Mia')).toBeOnTheScreen();
        });

        test('reveals its badge without an amount', async () => {
            await skipOpening();

            expect(getText('Crunch Champion')).toBeOnTheScreen();
            expect(queryText(/^\+/)).toBeNull();
        });
    });
});

describe('a sealed crate', () => {
    const CONTENT_PATTERN = /carrot|rare|37|74/i;

    test.each([
        ['Home', () => {}],
        ['its own screen', () => pressButton('Open Mia’s crate')],
        ['History', () => openProfile('History')],
    ])('shows neither badge, amount nor rarity on %s', async (_screenName, openScreen) => {
        await launchWithCrate({baseAmount: 37, rarity: 'rare'});

        await openScreen();

        expect(queryText(CONTENT_PATTERN)).toBeNull();
        expect(screen.queryByLabelText(CONTENT_PATTERN)).toBeNull();
    });

    test.each(['Badges', 'Quests'])("leaves its badge unearned in the child's %s", async buttonName => {
        server.addAward(child, {state: 'sealed'});
        await launchInChildMode();

        await pressButton(buttonName);

        expect(getButton('Carrot, not earned yet')).toBeOnTheScreen();
    });

    test('stays sealed when its screen is closed', async () => {
        await launchWithCrate();

        await pressButtons('Open Mia’s crate', 'Close');

        expect(getText('1 crate to open!')).toBeOnTheScreen();
    });

    test('leaves the screen when it is opened on another phone', async () => {
        await launchWithCrate();
        await pressButton('Open Mia’s crate');

        await runUntilIdle(() => server.updateAward(server.database.awards[0], {state: 'opened'}));

        expect(getText('No crates right now')).toBeOnTheScreen();
    });
});
