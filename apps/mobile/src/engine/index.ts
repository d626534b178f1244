import { roleCan } from '@clinic-photos/domain';
import type { Permission } from '@clinic-photos/domain';
import type { Engine, SessionUser, Status } from '@clinic-photos/sync';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const EngineContext = createContext<Engine | null>(null);
export const SessionUserContext = createContext<SessionUser | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs an EngineProvider above it');
  return engine;
}

/** The selector must return a part of the status or a primitive, not a new object. */
export function useStatus<Selected>(selector: (status: Status) => Selected): Selected {
  return useStore(useEngine().status, selector);
}

/** For screens behind the sign-in. The gate hands it down, so it holds until they unmount. */
export function useSessionUser(): SessionUser {
  const user = useContext(SessionUserContext);
  if (!user) throw new Error('useSessionUser needs a signed-in user');
  return user;
}

export function useCan(permission: Permission): boolean {
  return roleCan(useSessionUser().role, permission);
}
