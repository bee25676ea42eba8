import { createContext } from 'react';

/** `{services, adapters}` from the entry point. */
export const DependencyContext = createContext(null);

/** `{timeZone, today, uses24HourClock}`: the patient's zone in a patient's screens, else the phone's. */
export const TimeZoneContext = createContext(null);

/** The patient whose screens are rendered. */
export const PatientContext = createContext(null);

/** `{openDialog, cancelDialogs}`. `openDialog({type, props, patient?})` resolves to the answer. */
export const DialogContext = createContext(null);

/** `{showSnackbar, hideSnackbar, setSnackbarOffset}`. */
export const SnackbarContext = createContext(null);

/** Submits the enclosing form. */
export const SubmitFormContext = createContext(null);

/** Lets a form field ask its scroll view to keep it visible. */
export const FieldScrollContext = createContext(null);
