import {useAnnouncement} from '../hooks/useAnnouncement';
import {Text} from './Text';

export function FieldError({message}: {message: string | undefined}) {
    useAnnouncement(message);
    if (message === undefined) {
        return null;
    }
    return (
        <Text role="alert" variant="caption" tone="danger">
            {message}
        </Text>
    );
}
