/** Sequences of taps that many tests share. Each says which screen it starts from. */
import {BADGE_IMAGE_PATH, type Account} from './Account';
import type {App} from './App';
import {API_URL} from './servers';

/** From Sign-in. The provider's token is replaced with that of the account. */
export async function signIn(app: App, {identityToken}: Pick<Account, 'identityToken'>): Promise<void> {
    await app.page.route(`${API_URL}/auth/apple`, route => route.continue({postData: {identityToken}}));
    await app.tapControl('Continue with Apple');
    await app.tapDialogButton('New account');
    await app.getControl('Family', 'heading').waitFor();
}

/** From any tab. */
export async function signOut(app: App): Promise<void> {
    await app.tapControl('Settings', 'link');
    await app.tapControl('Sign out');
    await app.tapDialogButton('Sign out');
    await app.getControl('Continue with Apple').waitFor();
}

/** From Sign-in to the screen that takes the code. */
export async function requestSignInEmail(app: App, address: string): Promise<void> {
    await app.tapControl('Email me a sign-in link');
    await app.fillField('Email address', address);
    await app.tapControl('Send the link');
    await app.getText('Check your inbox').waitFor();
}

/** From the badge picker to step 3. */
export async function pickBadge(app: App, label: string): Promise<void> {
    await app.fillField('Search foods and badges', label);
    await app.tapControl(label);
}

/** From Home and back, with the amount that step 3 suggests: 10 points for a first award. */
export async function awardBadge(app: App, childName: string, badgeLabel: string): Promise<void> {
    await app.tapControl(`Award ${childName} a badge`);
    await pickBadge(app, badgeLabel);
    await app.tapControl('Seal the crate');
    await app.getControl('Family', 'heading').waitFor();
}

/** From a sealed crate to the end of its animation. */
export async function tapCrate(app: App): Promise<void> {
    await app.tapControl('Tap to open');
    await app.getControl(/^(Hooray!|Open the next crate)$/).waitFor();
}

/** From Home to the revealed badge. */
export async function openCrate(app: App, childName: string): Promise<void> {
    await app.tapControl(`Open ${childName}’s crate`);
    await tapCrate(app);
}

/** From Home. */
export async function openProfile(app: App, childName: string, sectionName = 'Badges'): Promise<void> {
    await app.tapControl(new RegExp(`^${childName}, `));
    await app.tapControl(sectionName, 'tab');
}

/** From Home to the list behind the profile's "More" button. */
export async function openProfileMenu(app: App, childName: string): Promise<void> {
    await openProfile(app, childName);
    await app.tapControl('More');
}

/** From any tab. */
export async function enterBadgeCode(app: App, shareCode: string): Promise<void> {
    await app.tapControl('Badges', 'link');
    await app.tapControl('Redeem a code');
    await app.fillField('Badge code', shareCode);
    await app.tapControl('Find badge');
}

/** In the Badge Studio. */
export async function fillStudioForm(app: App, badgeName: string): Promise<void> {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.tapControl('Photos');
    await (await fileChooser).setFiles(BADGE_IMAGE_PATH);
    await app.fillField('Badge name', badgeName);
    await app.tapControl('Choose a food');
    await app.fillField('Search foods', 'soup');
    await app.tapControl(/^Soup/);
    await app.fillField('Fact 1', 'Gran makes it every Sunday.');
}

/** On any PIN prompt. */
export async function enterPin(app: App, pin: string): Promise<void> {
    await app.screen.getByLabel('0 of 4 digits entered').waitFor();
    for (const digit of pin) {
        await app.tapControl(digit);
    }
}

/** On a prompt for a new PIN, which takes it twice. */
export async function choosePin(app: App, pin: string): Promise<void> {
    await enterPin(app, pin);
    await app.getText('Once more').waitFor();
    await enterPin(app, pin);
}

/** From Home, on a device where `pin` has not been entered yet. */
export async function startChildMode(app: App, childName: string, pin: string): Promise<void> {
    await openProfile(app, childName);
    await app.tapControl(`Hand to ${childName}`);
    await enterPin(app, pin);
    await app.getText(`Hi, ${childName}!`).waitFor();
}
