/** A browser's Back leads through every tab that was opened. */
export const TAB_BACK_BEHAVIOR = 'fullHistory';
