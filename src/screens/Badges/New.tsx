import {useState} from 'react';
import {useCloseButton} from '../../hooks/useScreen';
import {ShareBadge} from './Share';
import {StudioForm} from './StudioForm';

export function NewBadge() {
    const [badgeId, setBadgeId] = useState<string | null>(null);
    useCloseButton(badgeId !== null);

    return badgeId === null ? <StudioForm onCreate={setBadgeId} /> : <ShareBadge badgeId={badgeId} />;
}
