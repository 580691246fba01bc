import type {ReactNode} from 'react';
import type {Child} from '../entities/types';

/** The props of a list that is a section of the profile, and a whole screen in child mode. */
export interface ChildListProps {
    child: Child;
    header?: ReactNode;
}
