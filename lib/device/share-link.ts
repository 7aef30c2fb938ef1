import { Platform, Share } from 'react-native';

export interface LinkSharing {
  share?: (title: string, url: string) => Promise<unknown>;
  copy?: (url: string) => Promise<void>;
}

/** A phone's share sheet can copy too. Android's takes no `url`. */
export const linkSharing: LinkSharing = {
  share: (title, url) =>
    Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` }),
};
