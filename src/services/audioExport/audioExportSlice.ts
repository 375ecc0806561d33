import { createSlice } from '@reduxjs/toolkit';

export const audioExportSlice = createSlice({ name: 'audioExport', initialState: {}, reducers: {} });
