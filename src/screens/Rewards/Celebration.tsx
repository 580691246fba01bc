import Animated, {BounceIn} from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {Confetti} from '../../components/Confetti';
import {EmptyState} from '../../components/EmptyState';
import {PictureCircle} from '../../components/PictureCircle';
import {ScrollScreen} from '../../components/Screen';
import {formatAmount} from '../../entities/currency';
import type {Child, Redemption} from '../../entities/types';
import {useNavigation} from '../../hooks/useNavigation';

export function Celebration({redemption, child}: {redemption: Redemption; child: Child}) {
    const {closeModal} = useNavigation();
    const isChargeSynced = child.revision >= redemption.revision;
    const balanceSentence = ` You have ${formatAmount(child.balance, child.currency)} left.`;

    return (
        <ScrollScreen footer={<Button label="Hooray!" variant="accent" onPress={closeModal} />}>
            <Confetti pieceCount={48} />
            <EmptyState
                picture={
                    <Animated.View entering={BounceIn}>
                        <PictureCircle imageName={redemption.imageName} size={220} />
                    </Animated.View>
                }
                title={`${redemption.title} is yours, ${child.name}!`}
                message={`Your brave bites paid for it.${isChargeSynced ? balanceSentence : ''}`}
            />
        </ScrollScreen>
    );
}
