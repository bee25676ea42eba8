import { useContext } from 'react';
import { SnackbarContext } from '../context/contexts';

/** Returns `showSnackbar(message, {label, onPress}?)`, which also announces it, and `hideSnackbar()`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
