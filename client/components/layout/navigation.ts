import { router } from 'expo-router';

/** After a reload or a link there is no history, so this falls back to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every stacked screen and shows the tab at `path`. */
export function goToTab(path: '/' | '/queue' | '/sign-in'): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}
