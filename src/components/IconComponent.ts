import type {ComponentType} from 'react';

/** A lucide icon, or another picture with the same props. */
export type IconComponent = ComponentType<{size: number; color: string; strokeWidth?: number}>;
