import { useRef } from 'react';
import { TAB_BAR_HEIGHT } from '../config/theme';
import { useSnackbar } from '../hooks/useSnackbar';
import { ROUTES } from './routes';

// The dashboard has its tab bar at the bottom, and a form or sheet has its main button there.
function hasBottomControls({ name }) {
  const { presentation } = ROUTES.find(route => route.name === name);
  return name === 'Dashboard' || presentation !== 'screen';
}

/** Returns a listener for the stack's state that keeps the snackbar clear of the top route's controls. */
export function useSnackbarPlacement() {
  const { hideSnackbar, setSnackbarOffset } = useSnackbar();
  const routeCountRef = useRef(0);

  return ({ routes }) => {
    if (routes.length > routeCountRef.current) {
      hideSnackbar();
    }
    routeCountRef.current = routes.length;
    setSnackbarOffset(hasBottomControls(routes.at(-1)) ? TAB_BAR_HEIGHT : 0);
  };
}
