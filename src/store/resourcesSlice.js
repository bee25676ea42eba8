import { createSlice } from '@reduxjs/toolkit';

export const resourcesSlice = createSlice({
  name: 'resources',
  initialState: {},
  reducers: {},
});
