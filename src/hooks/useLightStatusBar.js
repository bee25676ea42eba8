import { useEffect } from 'react';
import { useAdapters } from './useAdapters';

/** Keeps the status bar's content light while `isActive`. */
export function useLightStatusBar(isActive) {
  const { statusBar } = useAdapters();
  useEffect(
    () => (isActive ? statusBar.requestLightContent() : statusBar.applyStyle()),
    [isActive, statusBar],
  );
}
