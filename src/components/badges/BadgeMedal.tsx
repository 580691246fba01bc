import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {getBadgeFood} from '../../entities/catalog';
import type {Badge, Rarity} from '../../entities/types';
import {useAppState, useCatalog, useServices} from '../../hooks/useApp';
import {tints} from '../../styles/tokens';
import {Artwork} from '../Artwork';
import {MedalFrame} from './MedalFrame';

interface Props {
    badge: Badge;
    size: number;
    rarity?: Rarity;
    isEarned?: boolean;
}

export function BadgeMedal({badge, size, rarity = 'common', isEarned = true}: Props) {
    const category = getBadgeFood(badge, useCatalog())?.category ?? 'habits';
    const imageUrl = useServices().badges.getImageUrl(badge);
    // An upload that failed to load falls back to the food's artwork, and is tried again when the connection changes.
    const attemptKey = useAppState(state => imageUrl && `${imageUrl} ${state.isOnline}`);
    const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
    const earnedFrame = badge.kind === 'quest' ? 'quest' : rarity;

    return (
        <MedalFrame frame={isEarned ? earnedFrame : 'unearned'} size={size} tint={tints[category]}>
            {imageUrl !== null && attemptKey !== failedAttemptKey ? (
                <Image
                    aria-hidden
                    source={{uri: imageUrl}}
                    onError={() => setFailedAttemptKey(attemptKey)}
                    style={[StyleSheet.absoluteFill, !isEarned && styles.fadedUpload]}
                />
            ) : (
                <Artwork name={badge.imageName} size={size * 0.6} isGray={!isEarned} />
            )}
        </MedalFrame>
    );
}

const styles = StyleSheet.create({fadedUpload: {opacity: 0.25}});
