import {useTheme} from '@rneui/themed';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {RefreshControl} from 'react-native';
import {useAction} from '../hooks/useAction';
import {useServices} from '../hooks/useApp';
import {layout} from '../styles/layout';
import {brandColors} from '../styles/tokens';

/** New entries arrive at the top, where the library's default would scroll them out of view. */
const SCROLL_ANCHORING = {disabled: true};

/** A virtualized, padded list with pull to refresh. */
export function ScreenList<Item>(listProps: FlashListProps<Item>) {
    const {colors} = useTheme().theme;
    const refresh = useAction(useServices().sync.refreshData);

    return (
        <FlashList
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={layout.listContent}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            refreshControl={
                <RefreshControl
                    refreshing={refresh.isPending}
                    onRefresh={refresh.runAction}
                    colors={[brandColors.primary]}
                    tintColor={colors.primaryText}
                />
            }
            {...listProps}
        />
    );
}
