import { Platform, Share } from 'react-native';

export async function shareLink(url: string): Promise<'offered' | 'copied'> {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'offered';
}
