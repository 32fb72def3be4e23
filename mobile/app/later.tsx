import { createElement, useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

type LaterScreens = typeof import('./later-screens');

const RETRY_MS = 2000;

// Not React.lazy, whose fallback stays up for 300 ms however quickly the bundle arrives.
const useLaterScreens = create(() => ({ screens: null as LaterScreens | null }));

let loading: Promise<void> | undefined;

export function loadLaterScreens(): void {
  loading ??= import('./later-screens').then(
    (screens) => useLaterScreens.setState({ screens }),
    () => {
      loading = undefined;
      setTimeout(loadLaterScreens, RETRY_MS);
    },
  );
}

/** A component of later-screens.ts, which draws nothing until that bundle is here. */
export function later<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  function Later(props: object): ReactNode {
    const screens = useLaterScreens((state) => state.screens);
    useEffect(loadLaterScreens, []);
    return screens && createElement(screens[name] as ComponentType, props);
  }
  return Later as LaterScreens[Name];
}
