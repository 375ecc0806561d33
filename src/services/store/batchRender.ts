import { SHOULD_AUTOBATCH, type Action } from '@reduxjs/toolkit';

/** Numbers that change faster than this cannot be read. */
export const RENDER_BATCH_MS = 50;

/**
 * Marks a high-rate action. Reducers and services handle it at once, but components render up to
 * `RENDER_BATCH_MS` later. Whatever must move in every frame is driven by shared values instead.
 */
export const batchRender = (action: Action) => ({ ...action, meta: { [SHOULD_AUTOBATCH]: true } });
