import {StyleSheet} from 'react-native';
import type {Action} from '../hooks/useAction';
import {codeFont} from '../styles/tokens';
import {Notice} from './Notice';
import {Section} from './Section';
import {TextField} from './TextField';

interface Props {
    label: string;
    characterCount: number;
    code: string;
    onChange: (code: string) => void;
    onSubmit: () => void;
    /** The action that checks the code. Only a refusal marks the code as wrong, and typing clears either failure. */
    action: Pick<Action<never>, 'errorMessage' | 'isRefused' | 'clearError'>;
}

/** A field for a sign-in, invitation or badge code. The server normalizes what was typed or pasted. */
export function CodeField({label, characterCount, code, onChange, onSubmit, action}: Props) {
    function handleChange(text: string) {
        action.clearError();
        onChange(text);
    }

    return (
        <Section title={label}>
            <TextField
                label={label}
                placeholder={`${characterCount} characters`}
                value={code}
                onChangeText={handleChange}
                onSubmitEditing={() => onSubmit()}
                errorMessage={action.isRefused ? action.errorMessage : undefined}
                autoCapitalize="characters"
                autoComplete="one-time-code"
                autoCorrect={false}
                returnKeyType="go"
                style={[styles.input, code !== '' && codeFont]}
            />
            {!action.isRefused && <Notice tone="danger" message={action.errorMessage} />}
        </Section>
    );
}

const styles = StyleSheet.create({input: {minHeight: 58, textAlign: 'center'}});
