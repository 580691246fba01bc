import {useTheme} from '@rneui/themed';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Intro} from '../../components/Intro';
import {formatAmount} from '../../entities/currency';
import type {Child, Reward} from '../../entities/types';
import {layout} from '../../styles/layout';

/** What a redemption costs, and the balance before and after. */
export function RedemptionQuote({reward, child, cost}: {reward: Reward; child: Child; cost: number}) {
    const {colors} = useTheme().theme;

    return (
        <>
            <Intro
                picture={reward.imageName}
                title={`${reward.title} for ${child.name}`}
                message={`Enter your PIN to spend ${formatAmount(cost, child.currency)}.`}
            />
            <View style={[layout.row, layout.centered]}>
                <Amount amount={child.balance} currency={child.currency} />
                <ArrowRight size={20} color={colors.text} />
                <Amount amount={Math.max(0, child.balance - cost)} currency={child.currency} />
            </View>
        </>
    );
}
