import Animated, {BounceIn} from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {Confetti} from '../../components/Confetti';
import {EmptyState} from '../../components/EmptyState';
import {PictureCircle} from '../../components/PictureCircle';
import {ScrollScreen} from '../../components/Screen';
import {formatAmount} from '../../entities/currency';
import type {Child, Reward} from '../../entities/types';
import {useNavigation} from '../../hooks/useNavigation';

export function Celebration({reward, child}: {reward: Reward; child: Child}) {
    const {closeModal} = useNavigation();

    return (
        <ScrollScreen footer={<Button label="Hooray!" variant="accent" onPress={closeModal} />}>
            <Confetti pieceCount={48} />
            <EmptyState
                picture={
                    <Animated.View entering={BounceIn}>
                        <PictureCircle imageName={reward.imageName} size={220} />
                    </Animated.View>
                }
                title={`${reward.title} is yours, ${child.name}!`}
                message={`Your brave bites paid for it. You have ${formatAmount(child.balance, child.currency)} left.`}
            />
        </ScrollScreen>
    );
}
