import type {MembershipRole} from '../../entities/types';

export const ROLE_DETAILS: Record<MembershipRole, {label: string; imageName: string; description: string}> = {
    carer: {
        label: 'Carer',
        imageName: 'heart',
        description: 'For a relative or therapist. They can award badges, read the diary and write notes.',
    },
    owner: {
        label: 'Co-parent',
        imageName: 'family',
        description:
            "They can also change foods and rewards, redeem, and invite others. They can't delete the profile.",
    },
};
