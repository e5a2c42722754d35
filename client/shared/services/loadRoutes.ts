import type { ComponentType } from 'react';
import { AppRoutes } from './AppRoutes';

/** Calls back at once: a native app must register its root while the bundle loads. */
export function loadRoutes(onLoad: (Routes: ComponentType) => void): void {
  onLoad(AppRoutes);
}
