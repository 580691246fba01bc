import {useEffect, useState} from 'react';
import {useServices} from './useApp';

export function useIsForeground(): boolean {
    const {appLifecycle} = useServices().device;
    const [isForeground, setIsForeground] = useState(true);

    useEffect(() => appLifecycle.subscribe(setIsForeground), [appLifecycle]);

    return isForeground;
}
