export const defaultOrigin = (): string => process.env.EXPO_PUBLIC_SERVER_URL ?? "";
