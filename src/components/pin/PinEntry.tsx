import {makeStyles} from '@rneui/themed';
import {type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {useAction} from '../../hooks/useAction';
import {useFeedback} from '../../hooks/useFeedback';
import {layout} from '../../styles/layout';
import {radius, sizes, spacing} from '../../styles/tokens';
import {Notice} from '../Notice';
import {ScrollScreen} from '../Screen';
import type {PressHandler} from '../Touchable';
import {Keypad} from './Keypad';

const PIN_LENGTH = 4;

interface Props {
    /** Says what the PIN is for. */
    children: ReactNode;
    /** Called with the last digit. A rejection is shown, and the entry starts again. */
    onSubmit: (pin: string) => Promise<unknown>;
    warning?: string;
    isDisabled?: boolean;
    onForgot?: PressHandler;
}

/** A whole screen that takes four digits. */
export function PinEntry({children, onSubmit, warning, isDisabled = false, onForgot}: Props) {
    const styles = useStyles();
    const playFeedback = useFeedback();
    const [digits, setDigits] = useState('');
    const submission = useAction(onSubmit);
    const message = warning ?? submission.errorMessage;

    useEffect(() => {
        // A keyboard left open by the previous step would push the keypad off the screen.
        KeyboardController.dismiss();
    }, []);

    useEffect(() => {
        if (submission.errorMessage !== undefined) {
            playFeedback('error');
        }
    }, [submission.errorMessage, playFeedback]);

    function addDigit(digit: string) {
        if (digits.length === PIN_LENGTH) {
            return;
        }
        const pin = digits + digit;
        playFeedback('selection');
        setDigits(pin);
        if (pin.length === PIN_LENGTH) {
            submission.runAction(pin).then(() => setDigits(''));
        }
    }

    const footer = (
        <>
            <Notice tone="danger" message={message} />
            <View accessible aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`} style={styles.dots}>
                {Array.from({length: PIN_LENGTH}, (_, index) => (
                    <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
                ))}
            </View>
            <Keypad
                isDisabled={isDisabled}
                onDigit={addDigit}
                onDelete={() => setDigits(digits.slice(0, -1))}
                onForgot={onForgot}
            />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <View style={[layout.tightStack, styles.purpose]}>{children}</View>
        </ScrollScreen>
    );
}

const useStyles = makeStyles(({colors}) => ({
    purpose: {flexGrow: 1, justifyContent: 'center'},
    dots: {flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.sm},
    dot: {
        width: 20,
        height: 20,
        borderRadius: radius.round,
        borderWidth: sizes.border,
        borderColor: colors.textSecondary,
    },
    filledDot: {borderColor: colors.primaryText, backgroundColor: colors.primaryText},
}));
