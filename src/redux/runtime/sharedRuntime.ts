import {once} from 'es-toolkit/function';

import {createRuntime} from './runtime';

/**
 * The background task and the open app run in one JavaScript context. Sharing
 * one runtime is what keeps them from undoing each other's writes.
 */
export const sharedRuntime = once(createRuntime);
