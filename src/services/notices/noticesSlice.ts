import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';

/** A banner above every screen. An error stays until it is dismissed, and other news goes by itself. */
export interface Notice {
  tone: 'info' | 'error';
  messageKey: ParseKeys;
  /** `count` also selects the plural form. */
  values?: Record<string, string | number> & { count?: number };
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeShown: (notices, { payload }: PayloadAction<Notice>) => [
      ...notices.filter(({ messageKey }) => messageKey !== payload.messageKey),
      payload,
    ],
    noticeDismissed: (notices, { payload }: PayloadAction<ParseKeys>) =>
      notices.filter(({ messageKey }) => messageKey !== payload),
  },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
