import type { SocialChannel } from '@qapha/api-types';
import type { AxiosInstance } from 'axios';

import type { ListPage } from './pagedQuery';
import { createPublicQuery } from './publicQuery';

export function createSocialChannelsQuery(http: AxiosInstance) {
  return createPublicQuery<ListPage<SocialChannel>>(http, ['social'], '/social');
}
