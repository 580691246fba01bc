import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

/** A bar and its "3 of 5", for a row. */
export function CountedProgress({label, value, maximum}: {label: string; value: number; maximum: number}) {
    return (
        <>
            <ProgressBar label={label} value={value} maximum={maximum} />
            <Text variant="label" tone="secondary">
                {value} of {maximum}
            </Text>
        </>
    );
}
