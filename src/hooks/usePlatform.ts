import { createContext, useContext } from 'react';
import type { Platform } from '../ports/platform';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('usePlatform was called outside PlatformContext');
  return platform;
}
