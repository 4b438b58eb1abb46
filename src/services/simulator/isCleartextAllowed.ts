/** app.json allows `ws://` in release builds, and .ci/check-manifests.js asserts it. */
export const isCleartextAllowed: boolean = true;
