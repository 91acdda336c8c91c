import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Navigates from outside a screen: the sync status banner and a tapped notification. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
