/** Sequences of taps that several test files share. They are about a child named Mia. */
import {launchSignedIn, parent, server} from './app';
import {advanceTime, enterPin, openTab, pressButton, pressButtons, pressControl, pressElement, screen} from './screen';

export const PIN = '1234';

export async function openProfile(sectionLabel) {
    await pressButton(/^Mia, /);
    if (sectionLabel) {
        await pressControl('tab', sectionLabel);
    }
}

/** Opens the profile's "More" screen, and then presses the buttons in `names`. */
export async function openChildMenu(...names) {
    await openProfile();
    await pressButtons('More', ...names);
}

/** A badge can be both among the shortcuts and in its category. */
export function pickBadge(badgeLabel) {
    return pressElement(screen.getAllByRole('button', {name: badgeLabel})[0]);
}

export async function openAwardForm(badgeLabel) {
    await pressButton('Award Mia a badge');
    await pickBadge(badgeLabel);
}

export async function sealCrate(badgeLabel) {
    await openAwardForm(badgeLabel);
    await pressButton('Seal the crate');
}

/** Taps the sealed crate, and taps again once that no longer counts as a double tap. */
export async function skipOpening() {
    await pressButton('Tap to open');
    await advanceTime(300);
    await pressButton('Skip ahead');
}

export async function revealCrate() {
    await pressButton('Open Mia’s crate');
    await skipOpening();
}

export async function launchInChildMode() {
    server.setPin(parent, PIN);
    await launchSignedIn();
    await openProfile();
    await pressButton('Hand to Mia');
    await enterPin(PIN);
}

export async function chooseNewPin(pin) {
    await enterPin(pin);
    await enterPin(pin);
}

export async function leaveChildMode(pin) {
    await pressButton('Grown-ups');
    await enterPin(pin);
}

/** Opens the Settings tab, and then presses the buttons in `names`. */
export async function openSettings(...names) {
    await openTab('Settings');
    await pressButtons(...names);
}
