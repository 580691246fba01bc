export const EMAIL_FIELD_PROPS = {
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
} as const;
