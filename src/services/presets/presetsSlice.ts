import { createSlice } from '@reduxjs/toolkit';

export const presetsSlice = createSlice({ name: 'presets', initialState: {}, reducers: {} });
