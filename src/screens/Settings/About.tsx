import appManifest from '../../../app.json';
import {Crate} from '../../components/Crate';
import {Intro} from '../../components/Intro';
import {ListGroup} from '../../components/ListGroup';
import {Notice} from '../../components/Notice';
import {RowContent} from '../../components/RowContent';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';

const CREDITS = [
    {
        title: 'Pictures',
        imageName: 'palette',
        subtitle: 'Fluent Emoji, © Microsoft Corporation (MIT licence), and our own drawings',
    },
    {title: 'Icons', imageName: 'sparkles', subtitle: 'Lucide, © Lucide Contributors (ISC licence)'},
    {
        title: 'Fonts',
        imageName: 'open-book',
        subtitle: 'Fredoka and Nunito, © their project authors (SIL Open Font Licence)',
    },
    {
        title: 'Recipes',
        imageName: 'chef',
        subtitle:
            "Each idea links to its publisher's own page. Most ingredient lists draw on FirstMenu by ashikratnani (MIT licence)",
    },
];

export function About() {
    return (
        <ScrollScreen>
            <Intro
                picture={<Crate width={110} />}
                title={`Nibblecrate ${appManifest.version}`}
                message="Every brave bite earns a surprise."
            />
            <Notice
                tone="warning"
                message="Allergen tags, preparation notes and facts were labelled by an AI model, not by a clinician. Always check labels, and ask a doctor or dietitian about allergies or feeding worries."
            />
            <Section title="With thanks">
                <ListGroup>
                    {CREDITS.map(credit => (
                        <RowContent key={credit.title} {...credit} />
                    ))}
                </ListGroup>
            </Section>
        </ScrollScreen>
    );
}
