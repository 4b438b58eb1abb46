/** Licenses are sold outside the app stores, so the phone apps only show them. */
export const IS_LICENSE_EDITABLE: boolean = false;
