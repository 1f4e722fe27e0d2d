/** The options of a stack with forms. By default, iOS 26 treats a rightward drag on the rating stars as a back swipe. */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
