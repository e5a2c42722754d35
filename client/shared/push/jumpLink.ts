import * as Linking from 'expo-linking';
import { router } from 'expo-router';

/** A deep link that opens the notification's schedule or appointment, in its clinic. */
export function createJumpLink(notificationId: string): string {
  return Linking.createURL(`/notifications/${notificationId}/open`);
}

/** Navigates in place, because `Linking.openURL` would reload the web app. */
export function openJumpLink(jumpLink: string): void {
  router.push(`/${Linking.parse(jumpLink).path}`);
}
