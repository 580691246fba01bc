import {useAppState, useServices} from '../../hooks/useApp';
import {useOptimisticToggle} from '../../hooks/useOptimisticToggle';
import type {Preferences} from '../../services/store/appState';

export function usePreference(name: keyof Preferences): ReturnType<typeof useOptimisticToggle> {
    const {preferences} = useServices();
    const savedValue = useAppState(state => state.preferences[name]);

    return useOptimisticToggle(savedValue, value => preferences.setPreference(name, value));
}
