import { Fragment } from 'react';

// From iOS 26 a sideways drag anywhere goes back, also one that pans the map or moves a slider.
export const SCENE_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default Fragment;
