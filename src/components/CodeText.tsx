import {codeFont} from '../styles/tokens';
import {Text} from './Text';

/** A code in groups of four, which a screen reader spells out. */
export function CodeText({code}: {code: string}) {
    return (
        <Text
            testID="code"
            variant="title"
            aria-label={`Code: ${Array.from(code).join(' ')}`}
            isCentered
            selectable
            style={codeFont}>
            {code.replace(/(.{4})(?=.)/g, '$1 ')}
        </Text>
    );
}
