jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-reanimated', () => {
    const {useState} = require('react');
    const reanimatedMock = require('react-native-reanimated/mock');
    return {
        ...reanimatedMock,
        // The library's mock returns a new shared value on each render, which would repeat every effect that uses it.
        useSharedValue: initialValue => useState(reanimatedMock.useSharedValue(initialValue))[0],
        useReducedMotion: () => mockSettings.isMotionReduced,
    };
});
// The navigation mock calls `connect()`, which logs a deprecation warning and returns `observer`.
jest.mock('remx', () => {
    const remx = jest.requireActual('remx');
    return {...remx, connect: () => remx.observer};
});
jest.mock('uuid', () => ({v4: () => mockCreateUuid()}));

/** The last 8 hexadecimal digits of an award id decide its rarity. */
const ID_SUFFIXES = {common: '00000020', rare: '00000005', superRare: '00000000'};
const DEFAULT_SETTINGS = {isMotionReduced: false, rarity: 'common'};

const mockSettings = {...DEFAULT_SETTINGS};
let idCount = 0;

function mockCreateUuid() {
    idCount += 1;
    return `${String(idCount).padStart(8, '0')}-0000-4000-8000-0000${ID_SUFFIXES[mockSettings.rarity]}`;
}

afterEach(() => {
    Object.assign(mockSettings, DEFAULT_SETTINGS);
});

/** Sets the rarity of every award that the app creates during the current test. The default is `common`. */
export function setAwardRarity(rarity) {
    mockSettings.rarity = rarity;
}

export function enableReducedMotion() {
    mockSettings.isMotionReduced = true;
}
