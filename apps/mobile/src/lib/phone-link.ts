/** In a browser, the link that opens a path in the phone app. Here we are in that app already. */
export const phoneLink: ((path: string) => string) | undefined = undefined;
