import {makeStyles} from '@rneui/themed';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {useNavigation} from '../hooks/useNavigation';
import {useIsShortScreen} from '../hooks/useScreenSize';
import {layout} from '../styles/layout';
import {radius, spacing} from '../styles/tokens';
import {Artwork} from './Artwork';
import {Button} from './Button';
import {Crate} from './Crate';
import {EmptyState} from './EmptyState';
import {ScrollScreen} from './Screen';
import {TextButton} from './TextButton';

/** The screen of a tab that has nothing to show until there is a child. */
export function FirstExplorerState({title, message}: {title: string; message: string}) {
    const styles = useStyles();
    const {openScreen} = useNavigation();
    const diameter = useIsShortScreen() ? 140 : 240;

    const picture = (
        <View style={[layout.centered, styles.circle, {width: diameter, height: diameter}]}>
            <Crate width={diameter * 0.6} />
            <Artwork name="map" size={diameter * 0.26} style={styles.map} />
            <Artwork name="compass" size={diameter * 0.24} style={styles.compass} />
        </View>
    );

    return (
        <ScrollScreen>
            <EmptyState picture={picture} title={title} message={message}>
                <Button label="Add a child" icon={Plus} onPress={() => openScreen('Children/New', {})} />
                <TextButton label="I have an invitation" onPress={() => openScreen('Sharing/Accept', {})} />
            </EmptyState>
        </ScrollScreen>
    );
}

const useStyles = makeStyles(({colors}) => ({
    circle: {marginBottom: spacing.md, borderRadius: radius.round, backgroundColor: colors.primarySurface},
    map: {position: 'absolute', top: '8%', right: 0, transform: [{rotate: '12deg'}]},
    compass: {position: 'absolute', bottom: '14%', left: 0},
}));
