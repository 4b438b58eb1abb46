export const IS_LICENSE_EDITABLE: boolean = true;
