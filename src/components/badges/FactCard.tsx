import {layout} from '../../styles/layout';
import {Artwork} from '../Artwork';
import {Card} from '../Card';
import {Text} from '../Text';

export function FactCard({fact, isLocked = false}: {fact: string; isLocked?: boolean}) {
    return (
        <Card style={layout.row}>
            <Artwork name={isLocked ? 'lock' : 'light-bulb'} size={32} />
            <Text tone={isLocked ? 'secondary' : 'default'} style={layout.fill}>
                {fact}
            </Text>
        </Card>
    );
}
