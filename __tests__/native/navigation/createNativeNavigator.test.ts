import {Navigation} from 'react-native-navigation';
import {createNativeNavigator} from '../../../src/native/navigation/createNativeNavigator';

// The screen tests run this adapter on the library's mock. These tests cover the options that the mock ignores.
jest.mock('react-native-navigation', () => ({
    Navigation: {push: jest.fn(), showModal: jest.fn(), mergeOptions: jest.fn()},
    OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
}));

const navigator = createNativeNavigator();
const PICKER_DESTINATION = {name: 'Awards/PickBadge', props: {}, title: 'What did Mia try?'};

async function getPushOptions(destination) {
    await navigator.pushScreen('component', destination);
    return Navigation.push.mock.lastCall[1].component.options;
}

async function getModalOptions(destination) {
    await navigator.showModal(destination);
    return Navigation.showModal.mock.lastCall[0].stack.children[0].component.options;
}

test('a pushed screen hides the tabs', async () => {
    const options = await getPushOptions(PICKER_DESTINATION);

    expect(options.bottomTabs).toMatchObject({visible: false});
});

test('only the first screen of a modal has a Cancel button', async () => {
    const modalOptions = await getModalOptions(PICKER_DESTINATION);
    const pushOptions = await getPushOptions(PICKER_DESTINATION);

    expect(modalOptions.topBar.leftButtons).toMatchObject([{text: 'Cancel'}]);
    expect(pushOptions.topBar.leftButtons).toBeUndefined();
});

test('a step caption cannot be pressed', async () => {
    const options = await getModalOptions(PICKER_DESTINATION);

    expect(options.topBar.rightButtons).toMatchObject([{text: '2 of 3', enabled: false}]);
});

test('an icon button has a label for screen readers', async () => {
    const options = await getPushOptions({name: 'Diary/Progress', props: {}, title: 'Mia’s progress'});

    expect(options.topBar.rightButtons).toMatchObject([{accessibilityLabel: 'Export diary'}]);
});

test('the crate covers the whole screen', async () => {
    const options = await getModalOptions({name: 'Crates/Open', props: {}, title: undefined});

    expect(options).toMatchObject({modalPresentationStyle: 'fullScreen', topBar: {visible: false}});
});

test.each([
    [true, false],
    [false, true],
])("a close guard of %s sets the swipes and Android's Back to %s", (isGuarded, expectedValue) => {
    navigator.setCloseGuard('component', isGuarded);

    expect(Navigation.mergeOptions.mock.lastCall[1]).toMatchObject({
        popGesture: expectedValue,
        modal: {swipeToDismiss: expectedValue},
        hardwareBackButton: {popStackOnPress: expectedValue, dismissModalOnPress: expectedValue},
    });
});
