import type { StateStorage } from 'zustand/middleware';

export const tokenStorage: StateStorage = localStorage;
