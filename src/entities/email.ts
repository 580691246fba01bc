import {z} from 'zod';

/** Catches slips in a typed address. The server decides whether it is valid. */
export const emailSchema = z
    .string()
    .trim()
    .regex(/^[^\s@,]+@[^\s@,]+\.[^\s@,.]+$/, 'Please enter an email address, like name@example.com');
