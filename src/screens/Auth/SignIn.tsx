import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {useAppState, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import {describeErrorCode} from '../../services/describeError';
import type {IdentityProvider} from '../../services/device';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import {FullCrate} from './FullCrate';
import {AppleLogo, FacebookLogo, GoogleLogo} from './providerLogos';

const PROVIDER_BUTTONS = [
    {provider: 'apple', label: 'Continue with Apple', variant: 'apple', icon: AppleLogo},
    {provider: 'google', label: 'Continue with Google', variant: 'secondary', icon: GoogleLogo},
    {provider: 'facebook', label: 'Continue with Facebook', variant: 'facebook', icon: FacebookLogo},
] as const;

export function SignIn() {
    const {session} = useServices();
    const {openScreen} = useNavigation();
    const isShortScreen = useIsShortScreen();
    const hasSessionExpired = useAppState(state => state.hasSessionExpired);
    const [notice, setNotice] = useState(hasSessionExpired ? describeErrorCode('unauthenticated') : undefined);
    const [chosenProvider, setChosenProvider] = useState<IdentityProvider>();

    const signIn = useAction(async (provider: IdentityProvider) => {
        setChosenProvider(provider);
        setNotice(undefined);
        if (!(await session.signInWithProvider(provider))) {
            setNotice("Sign-in was cancelled. Try again when you're ready.");
        }
    });

    const buttons = (
        <View style={layout.tightStack}>
            <Notice message={notice} />
            <Notice tone="danger" message={signIn.errorMessage} />
            {PROVIDER_BUTTONS.map(({provider, ...buttonProps}) => (
                <Button
                    key={provider}
                    {...buttonProps}
                    isLoading={signIn.isPending && provider === chosenProvider}
                    onPress={() => signIn.runAction(provider)}
                />
            ))}
            <Button
                label="Email me a sign-in link"
                variant="secondary"
                icon={Mail}
                onPress={() => openScreen('Auth/Email', {})}
            />
        </View>
    );

    return (
        <ScrollScreen>
            <View style={[layout.centered, styles.hero]}>
                <FullCrate diameter={isShortScreen ? 160 : 290} />
                <View style={styles.titles}>
                    <Text
                        variant={isShortScreen ? 'display' : 'hero'}
                        role="heading"
                        isCentered
                        numberOfLines={1}
                        adjustsFontSizeToFit>
                        Nibblecrate
                    </Text>
                    <Text tone="secondary" isCentered>
                        Every brave bite earns a surprise.
                    </Text>
                </View>
            </View>
            {buttons}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({hero: {flexGrow: 1, gap: spacing.lg}, titles: {alignSelf: 'stretch'}});
