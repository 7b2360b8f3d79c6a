import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '@/types/adapters';

export const sharing: SharingAdapter = {
  async shareText({ title, message }) {
    await Share.share({ title, message }, { dialogTitle: title, subject: title });
  },
  async shareContactCard({ title, vCard }) {
    // On Android the receiving app reads the file after `shareAsync` resolves, so it is deleted
    // at the next launch, with the other temporary files.
    const file = new File(Paths.cache, 'Sharing', 'station.vcf');
    file.create({ intermediates: true, overwrite: true });
    file.write(vCard);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'text/x-vcard',
      UTI: 'public.vcard',
      dialogTitle: title,
    });
  },
};
