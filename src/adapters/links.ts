import { openSettings, openURL } from 'expo-linking';

export interface Links {
  /** Rejects when no app handles `url`. `canOpenURL` is not used: it needs declared schemes. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export const links: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
