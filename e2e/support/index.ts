export {expect} from '@playwright/test';
export {signIn} from './signIn';
export {swipeByMouse, swipeByTouch} from './swipe';
export {test} from './test';
export * from './inbox';
export * from './taps';
