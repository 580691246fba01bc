/** Queries and gestures on the visible screen. Each gesture resolves when the app has finished reacting to it. */
import {act, fireEvent, screen as application, within} from '@testing-library/react-native';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

/** Testing Library's queries, within the visible screen: the navigation mock keeps hidden screens mounted. */
export const screen = new Proxy(
    {},
    {get: (_target, queryName) => within(application.getByTestId(VISIBLE_SCREEN_TEST_ID))[queryName]},
);

/** A render can start a request, whose response causes another render. */
const SETTLING_ROUND_COUNT = 3;

/** Calls `action`, and resolves when the renders and requests that need no timer have finished. */
export async function runUntilIdle(action = () => {}) {
    await act(async () => {
        await action();
    });
    for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
        await act(() => new Promise(resolve => setImmediate(resolve)));
    }
}

export function advanceTime(durationMs) {
    return runUntilIdle(() => jest.advanceTimersByTime(durationMs));
}

export function getText(text) {
    return screen.getByText(text);
}

export function queryText(text) {
    return screen.queryByText(text);
}

export function getButton(name) {
    return screen.getByRole('button', {name});
}

export function queryButton(name) {
    return screen.queryByRole('button', {name});
}

/** Returns the accessibility labels of the buttons that match `name`, in the order of the tree. */
export function listButtonLabels(name) {
    return screen.queryAllByRole('button', {name}).map(button => button.props.accessibilityLabel);
}

export function pressElement(element) {
    fireEvent.press(element);
    return runUntilIdle();
}

export function pressControl(role, name) {
    return pressElement(screen.getByRole(role, {name}));
}

export async function pressButtons(...names) {
    for (const name of names) {
        await pressControl('button', name);
    }
}

export function pressButton(name) {
    return pressButtons(name);
}

export function pressButtonTwice(name) {
    const button = getButton(name);
    fireEvent.press(button);
    return pressElement(button);
}

export function pressBack() {
    return pressElement(screen.getByTestId('backButton'));
}

export function openTab(label) {
    return pressElement(screen.getByTestId(`tab${label}`));
}

export function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    return runUntilIdle();
}

export function toggleSwitch(name) {
    const element = screen.getByRole('switch', {name});
    fireEvent(element, 'valueChange', !element.props.value);
    return runUntilIdle();
}

export function enterPin(pin) {
    Array.from(pin).forEach(digit => fireEvent.press(getButton(digit)));
    return runUntilIdle();
}
