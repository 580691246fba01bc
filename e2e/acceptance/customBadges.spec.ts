import type {Locator} from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {Account} from '../support/Account';
import {expect, test} from '../support/fixtures';
import {enterBadgeCode, fillStudioForm} from '../support/flows';

async function createOtherFamilysBadgeCode(name: string, foodId: string) {
    const creator = await Account.create('Sam');
    const {shareCode} = await creator.createBadge(name, foodId);
    return String(shareCode);
}

async function decodeQrCode(picture: Locator) {
    const image = sharp(await picture.screenshot());
    const {data, info} = await image.ensureAlpha().raw().toBuffer({resolveWithObject: true});
    const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height);
    if (!qrCode) {
        throw new Error(`the screenshot of ${picture} contains no readable QR code`);
    }
    return qrCode.data;
}

test('check 9: a badge made in the Studio is added to a second account by its code', async ({parent, launchApp}) => {
    const creatorApp = await launchApp(parent);
    await creatorApp.tapControl('Badges', 'link');
    await creatorApp.tapControl('Make a badge');
    await fillStudioForm(creatorApp, 'Super Soup');
    await creatorApp.tapControl('Create badge');
    const shareCode = await creatorApp.screen.getByTestId('code').innerText();
    const app = await launchApp(await Account.create('Sam'));

    await enterBadgeCode(app, shareCode);
    await app.tapControl('Add to our catalogue');

    await expect(app.getControl('Super Soup')).toContainText('Added');
});

test('check 9: entering a code again shows "Already in your catalogue"', async ({parent, launchApp}) => {
    const shareCode = await createOtherFamilysBadgeCode('Super Soup', 'soup');
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 409.*\/badges\/preview/);
    await enterBadgeCode(app, shareCode);
    await app.tapControl('Add to our catalogue');

    await enterBadgeCode(app, shareCode);

    await expect(app.getText('Already in your catalogue')).toBeVisible();
});

test('an unknown code shows "Code not found"', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 404.*\/badges\/preview/);

    await enterBadgeCode(app, 'ZZZZ ZZZZ');

    await expect(app.getText('Code not found')).toBeVisible();
});

test('scanning the drawn QR code adds the badge', async ({parent, launchApp}) => {
    await parent.createBadge('Super Soup', 'soup');
    const creatorApp = await launchApp(parent);
    await creatorApp.tapControl('Badges', 'link');
    await creatorApp.tapControl('Super Soup');
    await creatorApp.tapControl('Show its code');
    const qrCodeText = await decodeQrCode(creatorApp.getControl('QR code', 'img'));
    const app = await launchApp(await Account.create('Sam'));

    await app.tapControl('Badges', 'link');
    await app.tapControl('Redeem a code');
    await app.tapControl('Scan a QR code');
    await app.tapDialogButton('Allow');
    await app.fillField('QR code content', qrCodeText);
    await app.page.keyboard.press('Enter');
    await app.tapControl('Add to our catalogue');

    await expect(app.getControl('Super Soup')).toContainText('Added');
});

test('an added peanut badge is offered only for the sibling without the allergy', async ({parent, launchApp}) => {
    await parent.createChild({name: 'Mia', excludedAllergens: ['peanut']});
    await parent.createChild({name: 'Leo'});
    const app = await launchApp(parent);

    await enterBadgeCode(app, await createOtherFamilysBadgeCode('Jumbo Wizard', 'peanut'));
    await app.tapControl('Add to our catalogue');

    await app.tapControl('Family', 'link');
    await app.tapControl('Award Leo a badge');
    await expect(app.getControl('Jumbo Wizard')).toBeVisible();
    await app.tapControl('Cancel');
    await app.tapControl('Award Mia a badge');
    await app.fillField('Search foods and badges', 'Jumbo Wizard');
    await expect(app.getText('No badge for that')).toBeVisible();
});
