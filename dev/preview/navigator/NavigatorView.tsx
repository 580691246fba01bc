import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {layout} from '../../../src/styles/layout';
import {usePalette} from '../usePalette';
import {findVisibleEntry, type PreviewNavigator, type ScreenEntry} from './PreviewNavigator';
import {TabBar} from './TabBar';
import {TopBar} from './TopBar';

interface ScreenViewProps {
    navigator: PreviewNavigator;
    entry: ScreenEntry;
    isVisible: boolean;
    canGoBack: boolean;
    /** The screen's own tab, when it shows the tab bar. */
    tabIndex: number | undefined;
}

function ScreenView({navigator, entry, isVisible, canGoBack, tabIndex}: ScreenViewProps) {
    const {componentId, destination, isModalRoot} = entry;
    const backgroundColor = usePalette().background;
    const [hasAppeared, setHasAppeared] = useState(isVisible);
    if (isVisible && !hasAppeared) {
        setHasAppeared(true);
    }

    useEffect(() => {
        navigator.notifyScreen(componentId, listener => listener.onVisibilityChange?.(isVisible));
    }, [navigator, componentId, isVisible]);

    // On a phone each screen is a React root of its own, so navigation never re-renders it.
    const content = useMemo(() => {
        const Host = navigator.hosts.get(destination.name);
        return Host && <Host componentId={componentId} destination={destination} isModalRoot={isModalRoot} />;
    }, [navigator, componentId, destination, isModalRoot]);

    return (
        <div className="screen" inert={!isVisible} data-testid={isVisible ? 'visibleScreen' : undefined}>
            <View style={[layout.fill, {backgroundColor}]}>
                {entry.title !== undefined && (
                    <TopBar
                        entry={entry}
                        canGoBack={canGoBack}
                        onClose={() => navigator.notifyScreen(componentId, listener => listener.onCloseRequest?.())}
                        onButtonPress={() =>
                            navigator.notifyScreen(componentId, listener => listener.onButtonPress?.())
                        }
                    />
                )}
                <View role="main" style={layout.fill}>
                    {hasAppeared && content}
                </View>
                {tabIndex !== undefined && (
                    <TabBar tabIndex={tabIndex} onSelect={index => navigator.layout.setState({tabIndex: index})} />
                )}
            </View>
        </div>
    );
}

/** Draws every stack, with only the top screen visible, so that the others keep their state as on a phone. */
export function NavigatorView({navigator}: {navigator: PreviewNavigator}) {
    const currentLayout = useStore(navigator.layout);
    const {rootStacks, modalStacks} = currentLayout;
    const tabCount = rootStacks.length > 1 ? rootStacks.length : 0;

    return [...rootStacks, ...modalStacks].flatMap((stack, stackIndex) =>
        stack.map((entry, entryIndex) => (
            <ScreenView
                key={entry.componentId}
                navigator={navigator}
                entry={entry}
                isVisible={entry === findVisibleEntry(currentLayout)}
                canGoBack={entryIndex > 0}
                tabIndex={entryIndex === 0 && stackIndex < tabCount ? stackIndex : undefined}
            />
        )),
    );
}
