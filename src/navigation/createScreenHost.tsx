import {ThemeProvider} from '@rneui/themed';
import {type ComponentType, useState} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from '../screens/Errors/ErrorBoundary';
import {screens} from '../screens/screens';
import {darkTheme, lightTheme} from '../styles/theme';
import {type App, AppContext, ScreenContext, type ScreenHandle} from './contexts';
import type {Destination, HostProps} from './Navigator';
import type {RouteName} from './routeProps';
import {ScreenGate} from './ScreenGate';

/** Each native screen is a React root of its own, so each gets its own providers. */
export function createScreenHost(name: RouteName, app: App): ComponentType<HostProps> {
    // `Router` pairs each name with its props, which the type of `Destination` does not record.
    const Content = screens[name] as ComponentType<Destination['props']>;

    return function ScreenHost(hostProps: HostProps) {
        const [screen] = useState<ScreenHandle>({...hostProps, hasUnsavedChanges: {current: false}});
        const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

        return (
            <AppContext value={app}>
                <ScreenContext value={screen}>
                    <ThemeProvider theme={theme}>
                        <GestureHandlerRootView>
                            {/* Without `initialMetrics`, a screen is blank until its transition has started. */}
                            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                                <KeyboardProvider preload={false}>
                                    <ScreenGate>
                                        <ErrorBoundary crashReporter={app.services.device.crashReporter}>
                                            <Content {...screen.destination.props} />
                                        </ErrorBoundary>
                                    </ScreenGate>
                                </KeyboardProvider>
                            </SafeAreaProvider>
                        </GestureHandlerRootView>
                    </ThemeProvider>
                </ScreenContext>
            </AppContext>
        );
    };
}
