/** Screens draw their own headers. iOS 26's full-screen back swipe would capture a drag on a slider. */
export const STACK_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
