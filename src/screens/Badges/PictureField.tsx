import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {Image, StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {MedalFrame} from '../../components/badges/MedalFrame';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {PermissionNotice} from '../../components/PermissionNotice';
import {Text} from '../../components/Text';
import {RARITY_LABELS} from '../../entities/rarity';
import type {Rarity} from '../../entities/types';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';
import type {ImageSource} from '../../services/device';
import {layout} from '../../styles/layout';
import {tints} from '../../styles/tokens';
import type {BadgeValues} from './badgeSchema';

const RARITIES = Object.keys(RARITY_LABELS) as Rarity[];

/** Picks the badge's picture, and previews it in the three frames. */
export function PictureField({control}: {control: Control<BadgeValues>}) {
    const {imagePicker} = useServices().device;
    const {field, fieldState} = useController({control, name: 'image'});
    const [isPermissionDenied, setIsPermissionDenied] = useState(false);

    const pick = useAction(async (source: ImageSource) => {
        const result = await imagePicker.pickSquareImage(source);
        setIsPermissionDenied(result.status === 'permissionDenied');
        if (result.status === 'picked') {
            field.onChange(result.image);
        }
    });

    return (
        <Card>
            <View style={layout.equalRow}>
                {RARITIES.map(rarity => (
                    <View key={rarity} style={[layout.fill, layout.centeredStack, layout.stack]}>
                        <MedalFrame frame={rarity} size={80} tint={tints.habits}>
                            {field.value ? (
                                <Image
                                    testID="picturePreview"
                                    source={{uri: field.value.uri}}
                                    style={StyleSheet.absoluteFill}
                                />
                            ) : (
                                <Artwork name="picture" size={40} />
                            )}
                        </MedalFrame>
                        <Text variant="smallLabel" tone="secondary">
                            {RARITY_LABELS[rarity]}
                        </Text>
                    </View>
                ))}
            </View>
            <View style={layout.equalRow}>
                <Button
                    label="Photos"
                    icon={Images}
                    variant="secondary"
                    isCompact
                    style={layout.fill}
                    onPress={() => pick.runAction('library')}
                />
                <Button
                    label="Camera"
                    icon={Camera}
                    variant="secondary"
                    isCompact
                    style={layout.fill}
                    onPress={() => pick.runAction('camera')}
                />
            </View>
            {isPermissionDenied && <PermissionNotice message="Nibblecrate isn't allowed to get a picture that way." />}
            <FieldError message={pick.errorMessage ?? fieldState.error?.message} />
        </Card>
    );
}
