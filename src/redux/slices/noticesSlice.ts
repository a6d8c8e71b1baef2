import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entryDropped } from './stateChangeQueueSlice';

interface Notice {
  id: string;
  text: string;
}

const initialState: Notice[] = [];

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeDismissed: (state, { payload: noticeId }: PayloadAction<string>) =>
      state.filter(notice => notice.id !== noticeId),
  },
  extraReducers: builder => {
    builder.addCase(entryDropped, (state, { payload }) => {
      if (payload.noticeText) {
        state.push({ id: payload.entry.id, text: payload.noticeText });
      }
    });
  },
});

export const { noticeDismissed } = noticesSlice.actions;
