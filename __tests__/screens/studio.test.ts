import QRCode from 'react-native-qrcode-svg';
import {device, launchSignedIn, parent, server, setOnline} from '../support/app';
import {revealCrate, sealCrate} from '../support/flows';
import {
    getButton,
    listButtonLabels,
    openTab,
    pressButton,
    pressButtons,
    pressControl,
    queryButton,
    screen,
    typeText,
} from '../support/screen';

const PICKED_IMAGE = {uri: 'file:///soup.jpg', formValue: new Blob(['picture'])};

describe('the Studio', () => {
    beforeEach(async () => {
        device.imagePicker.pickSquareImage = async () => ({status: 'picked', image: PICKED_IMAGE});
        await launchSignedIn();
        await openTab('Badges');
        await pressButton('Make a badge');
    });

    async function fillForm() {
        await pressButtons('Photos', 'Choose a food', 'Carrot');
        await typeText('Badge name', ' Super Soup ');
        await typeText('Fact 1', 'Soup is older than bowls.');
    }

    test('creates a badge without its blank facts', async () => {
        await fillForm();

        await pressButtons('Add another fact', 'Create badge');

        expect(server.database.customBadges).toMatchObject([
            {name: 'Super Soup', foodId: 'carrot', trivia: ['Soup is older than bowls.']},
        ]);
    });

    test('ends with the code and a QR code of the link', async () => {
        await fillForm();

        await pressButton('Create badge');

        expect(screen.getByTestId('code')).toHaveTextContent('ABCD EFG2');
        expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('https://nibblecrate.test/links/badge?code=ABCDEFG2');
    });

    test('closes without a question once the badge exists, and the tab lists it', async () => {
        await fillForm();

        await pressButtons('Create badge', 'Close');

        expect(device.dialogs.confirmations).toEqual([]);
        expect(getButton('Super Soup')).toHaveTextContent(/Yours/);
    });

    test('names each missing field', async () => {
        await pressButton('Create badge');

        expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
            'Please add a picture',
            'Please name the badge',
            'Please choose a food',
            'Please write at least one fact',
        ]);
    });

    test('previews the picture in the three frames', async () => {
        await pressButton('Camera');

        expect(screen.getAllByTestId('picturePreview')).toHaveLength(3);
    });

    test('takes at most five facts', async () => {
        await pressButtons(...Array(4).fill('Add another fact'));

        expect(screen.getByLabelText('Fact 5')).toBeOnTheScreen();
        expect(queryButton('Add another fact')).toBeNull();
    });

    test('explains a refused permission', async () => {
        device.imagePicker.pickSquareImage = async () => ({status: 'permissionDenied'});

        await pressButton('Camera');

        expect(screen.getByRole('alert')).toHaveTextContent("Nibblecrate isn't allowed to get a picture that way.");
    });

    test('gives the reason for a refused picture', async () => {
        server.network.failNextRequest('POST /badges', 413, 'imageTooLarge');
        await fillForm();

        await pressButton('Create badge');

        expect(screen.getByRole('alert')).toHaveTextContent(/^That picture is too big/);
    });

    test('keeps the whole form for a second attempt after a failed upload', async () => {
        server.network.dropNextRequest('POST /badges');
        await fillForm();

        await pressButtons('Create badge', 'Create badge');

        expect(server.database.customBadges).toMatchObject([{name: 'Super Soup', foodId: 'carrot'}]);
    });

    test('adds a missing food with its allergens, and chooses it', async () => {
        await pressButton('Choose a food');
        await typeText('Search foods', 'Satay');
        await pressButton('Add a missing food');

        await pressControl('radio', 'Dishes');
        await pressControl('checkbox', 'Peanuts');
        await pressButton('Add food');

        expect(getButton('Satay')).toBeOnTheScreen();
        expect(server.database.customFoods).toMatchObject([{name: 'Satay', category: 'dishes', allergens: ['peanut']}]);
    });
});

describe("the family's own badge", () => {
    let badge;

    beforeEach(async () => {
        server.addChild(parent);
        badge = server.addCustomBadge(parent, {name: 'Super Soup', shareCode: 'AB12CD34'});
        await launchSignedIn();
    });

    test('is shared as a code and a link', async () => {
        await openTab('Badges');

        await pressButtons('Super Soup', 'Show its code', 'Share');

        expect(device.shareSheet.sharedTexts).toEqual([
            'Add our “Super Soup” badge in Nibblecrate with the code AB12CD34, or open https://nibblecrate.test/links/badge?code=AB12CD34',
        ]);
    });

    test('loses its code with "Stop sharing"', async () => {
        await openTab('Badges');

        await pressButtons('Super Soup', 'Stop sharing');

        expect(queryButton('Show its code')).toBeNull();
        expect(badge.shareCode).toBeNull();
    });

    test('can be removed from the catalog', async () => {
        await openTab('Badges');

        await pressButtons('Super Soup', 'Remove from catalogue');

        expect(listButtonLabels(/Super Soup|Carrot/)).toEqual(['Carrot']);
    });

    test('is awarded and revealed offline', async () => {
        await setOnline(false);

        await sealCrate('Super Soup');
        await revealCrate();

        expect(screen.getByRole('heading', {name: 'Super Soup'})).toBeOnTheScreen();
    });
});
