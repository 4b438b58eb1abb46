/** Browsers block `ws://` from an HTTPS page as mixed content. */
export const isCleartextAllowed: boolean = location.protocol !== 'https:';
