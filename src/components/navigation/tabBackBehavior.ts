/** Android's Back leads from any tab to the first one. */
export const TAB_BACK_BEHAVIOR = 'firstRoute';
