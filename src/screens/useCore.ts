import { createContext, useContext } from 'react';
import type { Core, ServiceClass } from '@/monitor/core';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (!core) throw new Error('useCore needs a CoreContext above it');
  return core;
}

export function useService<T>(Service: ServiceClass<T>): T {
  return useCore().service(Service);
}
