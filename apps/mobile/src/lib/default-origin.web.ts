export const defaultOrigin = (): string => window.location.origin;
