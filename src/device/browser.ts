import {openUrl} from './openUrl';

/** Opens an address outside the app. Only web and mail links may leave it. */
export async function openOutside(url: string): Promise<boolean> {
  if (!/^(https?:\/\/|mailto:)/i.test(url)) return false;
  return openUrl(url).catch(() => false);
}
