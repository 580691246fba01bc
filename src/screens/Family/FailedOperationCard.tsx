import {View} from 'react-native';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useToastedAction} from '../../hooks/useAction';
import {useCatalog, useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {describeError} from '../../services/describeError';
import type {FailedOperation} from '../../services/store/appState';
import {layout} from '../../styles/layout';
import {KeepBothButton} from './KeepBothButton';

const OPERATION_LABELS: Record<FailedOperation['type'], string> = {
    create: 'New award',
    open: 'Opening a crate',
    void: 'Undoing an award',
    edit: 'Diary change',
};

const DISCARD_CONFIRMATION = {
    title: 'Discard this change?',
    message: "It will be removed from this phone, and can't be brought back.",
    confirmLabel: 'Discard',
};

function NoteQuote({label, note}: {label: string; note: string}) {
    return (
        <View>
            <Text variant="caption" tone="secondary">
                {label}
            </Text>
            <Text selectable>{note}</Text>
        </View>
    );
}

export function FailedOperationCard({operation}: {operation: FailedOperation}) {
    const {id, type, childId, badgeId, note, error} = operation;
    const {awards} = useServices();
    const runWithToast = useToastedAction();
    const runIfConfirmed = useConfirmedAction();
    const child = useChild(childId);
    const badge = useCatalog().badgesById.get(badgeId ?? '');
    const isConflict = error.errorCode === 'noteConflict';

    const [secondaryChoice, primaryChoice] = isConflict
        ? [
              {label: 'Keep theirs', onPress: () => runWithToast(() => awards.resolveNoteConflict(id, 'theirs'))},
              {label: 'Keep mine', onPress: () => runWithToast(() => awards.resolveNoteConflict(id, 'mine'))},
          ]
        : [
              {
                  label: 'Discard',
                  onPress: () => runIfConfirmed(DISCARD_CONFIRMATION, () => awards.discardOperation(id)),
              },
              {label: 'Retry', onPress: () => runWithToast(() => awards.retryOperation(id))},
          ];

    return (
        <Card>
            <View style={layout.row}>
                {badge && <BadgeMedal badge={badge} size={52} />}
                <View style={layout.fill}>
                    <Text variant="heading">{badge?.name ?? 'Award'}</Text>
                    <Text variant="caption" tone="secondary">
                        {OPERATION_LABELS[type]} for {child.name}
                    </Text>
                </View>
            </View>
            <Notice tone="warning" message={describeError(error)} />
            {(isConflict || note !== null) && <NoteQuote label="Your note" note={note ?? 'No note'} />}
            {isConflict && <NoteQuote label="Their note" note={error.details.currentNote ?? 'No note'} />}
            <View style={layout.equalRow}>
                <Button {...secondaryChoice} variant="secondary" isCompact style={layout.fill} />
                <Button {...primaryChoice} isCompact style={layout.fill} />
            </View>
            {isConflict && <KeepBothButton operation={operation} />}
        </Card>
    );
}
