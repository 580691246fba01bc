import {Text} from './Text';

export function FieldError({message}: {message: string | undefined}) {
    if (message === undefined) {
        return null;
    }
    return (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
            {message}
        </Text>
    );
}
