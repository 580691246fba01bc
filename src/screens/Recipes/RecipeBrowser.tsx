import {makeStyles} from '@rneui/themed';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AllergenBanner} from '../../components/AllergenBanner';
import {Button} from '../../components/Button';
import {ChokingNotice} from '../../components/ChokingNotice';
import {EmptyState} from '../../components/EmptyState';
import {LoadingCards} from '../../components/LoadingCards';
import {Notice} from '../../components/Notice';
import {Screen, ScrollScreen} from '../../components/Screen';
import {mayBeUnderFive} from '../../entities/awardAdvice';
import {isPublisherUrl} from '../../entities/recipes';
import type {Child, Recipe} from '../../entities/types';
import {useAppState, useCatalog, useRouter, useServices} from '../../hooks/useApp';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';

/** The publisher's page, which cannot lead off the publisher's site. */
export function RecipeBrowser({recipe, child}: {recipe: Recipe; child: Child}) {
    const styles = useStyles();
    const {WebView} = useServices().device;
    const router = useRouter();
    const isOnline = useAppState(state => state.isOnline);
    const food = useCatalog().foodsById.get(recipe.foodId);
    const isYoungChild = mayBeUnderFive(child, useNow());
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
    const handleLoad = useCallback(() => setStatus(current => (current === 'failed' ? current : 'loaded')), []);

    function checkUrl(url: string): boolean {
        const isAllowed = isPublisherUrl(url, recipe);
        if (!isAllowed && status === 'loading') {
            setStatus('failed');
        } else if (!isAllowed) {
            router.setToast({message: "Links to other websites don't open here"});
        }
        return isAllowed;
    }

    if (status === 'failed' || (status === 'loading' && !isOnline)) {
        return (
            <ScrollScreen>
                <EmptyState
                    picture="cloud"
                    title={isOnline ? "The page didn't load" : 'This page needs a connection'}
                    message={`The recipe is from ${recipe.publisher}. Its ingredients include ${recipe.ingredients.join(', ')}.`}>
                    {isOnline && <Button label="Try again" onPress={() => setStatus('loading')} />}
                </EmptyState>
            </ScrollScreen>
        );
    }
    return (
        <Screen>
            <View style={styles.notices}>
                <AllergenBanner child={child} />
                {isYoungChild && <ChokingNotice food={food} />}
                <Notice message="Check the ingredients and your labels." />
            </View>
            <View style={layout.fill}>
                <WebView
                    url={recipe.url}
                    isUrlAllowed={checkUrl}
                    onLoad={handleLoad}
                    onError={() => setStatus('failed')}
                />
                {status === 'loading' && (
                    <View style={[StyleSheet.absoluteFill, styles.loadingCover]}>
                        <LoadingCards />
                    </View>
                )}
            </View>
        </Screen>
    );
}

const useStyles = makeStyles(({colors}) => ({
    notices: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
    loadingCover: {paddingHorizontal: spacing.lg, overflow: 'hidden', backgroundColor: colors.background},
}));
