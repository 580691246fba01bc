import {useEffect, useState} from 'react';
import {getCalendarDate} from '../entities/calendarDate';
import {useServices} from './useApp';

const UPDATE_INTERVAL_MS = 60 * 1000;

/** The current time, to the minute, so that a screen left open follows the date and the limited editions. */
export function useNow(): Date {
    const {appLifecycle} = useServices().device;
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
        // Timers pause in the background.
        const unsubscribe = appLifecycle.subscribe(() =>
            setNow(previous => (Date.now() - previous.getTime() < UPDATE_INTERVAL_MS ? previous : new Date())),
        );
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [appLifecycle]);

    return now;
}

/** The device's calendar date. */
export function useToday(): string {
    return getCalendarDate(useNow());
}
