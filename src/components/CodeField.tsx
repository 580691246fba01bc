import {StyleSheet} from 'react-native';
import {fonts} from '../styles/tokens';
import {Section} from './Section';
import {TextField, type TextFieldProps} from './TextField';

/** A field for a sign-in, invitation or badge code. The server normalizes what was typed or pasted. */
export function CodeField(fieldProps: TextFieldProps) {
    return (
        <Section title={fieldProps.label}>
            <TextField
                autoCapitalize="characters"
                autoComplete="one-time-code"
                autoCorrect={false}
                returnKeyType="go"
                style={styles.input}
                {...fieldProps}
            />
        </Section>
    );
}

const styles = StyleSheet.create({
    input: {fontFamily: fonts.display, fontSize: 22, letterSpacing: 2, textAlign: 'center'},
});
