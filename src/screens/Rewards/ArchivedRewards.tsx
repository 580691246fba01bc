import {useState} from 'react';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {RowContent} from '../../components/RowContent';
import {TextButton} from '../../components/TextButton';
import type {Reward} from '../../entities/types';
import {useToastedAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';

export function ArchivedRewards({rewards}: {rewards: Reward[]}) {
    const services = useServices();
    const runWithToast = useToastedAction();
    const [isExpanded, setIsExpanded] = useState(false);
    if (rewards.length === 0) {
        return null;
    }

    return (
        <ListGroup>
            <ListRow
                title="Archived"
                value={String(rewards.length)}
                isExpanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded &&
                rewards.map(({id, title, imageName}) => (
                    <RowContent key={id} title={title} imageName={imageName}>
                        <TextButton
                            label="Restore"
                            accessibilityLabel={`Restore ${title}`}
                            onPress={() => runWithToast(() => services.rewards.updateReward(id, {archived: false}))}
                        />
                    </RowContent>
                ))}
        </ListGroup>
    );
}
