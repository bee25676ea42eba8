import { createSlice } from '@reduxjs/toolkit';

/** `items` is null until a list has been read from the cache or the server. */
export const resourcesSlice = createSlice({
  name: 'resources',
  initialState: { items: null, hasFailed: false },
  reducers: {
    resourcesRequested: state => ({ ...state, hasFailed: false }),
    resourcesLoaded: (state, { payload }) => ({
      items: payload,
      hasFailed: false,
    }),
    resourcesFailed: state => ({ ...state, hasFailed: true }),
  },
});

export const { resourcesRequested, resourcesLoaded, resourcesFailed } =
  resourcesSlice.actions;

/** Selects `{items, hasFailed}`. */
export const selectResources = state => state.resources;
