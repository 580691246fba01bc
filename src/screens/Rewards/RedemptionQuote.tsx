import {useTheme} from '@rneui/themed';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {PictureCircle} from '../../components/PictureCircle';
import {Text} from '../../components/Text';
import {formatAmount} from '../../entities/currency';
import type {Child, Reward} from '../../entities/types';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';

/** What a redemption costs, and the balance before and after. On a short screen the picture gives way to them. */
export function RedemptionQuote({reward, child, cost}: {reward: Reward; child: Child; cost: number}) {
    const {colors} = useTheme().theme;
    const isShortScreen = useIsShortScreen();

    return (
        <>
            {!isShortScreen && (
                <View style={layout.centered}>
                    <PictureCircle imageName={reward.imageName} size={128} />
                </View>
            )}
            <Text
                variant={isShortScreen ? 'heading' : 'title'}
                role="heading"
                isCentered
                numberOfLines={isShortScreen ? 2 : undefined}>
                {reward.title} for {child.name}
            </Text>
            <View style={[layout.row, layout.centered]}>
                <Amount amount={child.balance} currency={child.currency} />
                <ArrowRight size={20} color={colors.text} />
                <Amount amount={Math.max(0, child.balance - cost)} currency={child.currency} />
            </View>
            <Text variant="caption" tone="secondary" isCentered>
                Enter your PIN to spend {formatAmount(cost, child.currency)}.
            </Text>
        </>
    );
}
