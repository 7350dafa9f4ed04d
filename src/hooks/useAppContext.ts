import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../services/AppServices';
import type { AppStates, AppStores } from '../store/appStores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('AppContext has no provider above this component');
  }
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

/** For event handlers and effects: a store change causes no render. */
export function useStores(): AppStores {
  return useAppContext().stores;
}

/** Selects from one store, and renders again when the selection changes. */
export function useAppStore<Name extends keyof AppStates, Selection>(
  name: Name,
  selector: (state: AppStates[Name]) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
