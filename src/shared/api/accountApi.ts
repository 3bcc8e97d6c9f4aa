import type {AxiosInstance} from 'axios';

import {createAuthorizedConfig} from './createHttpClient';
import type {OwnLayout, OwnLayoutList} from './types';

export interface AccountApi {
  listOwnLayouts(token: string): Promise<OwnLayout[]>;
  deleteAccount(token: string): Promise<void>;
}

export function createAccountApi(client: AxiosInstance): AccountApi {
  return {
    async listOwnLayouts(token) {
      const {data} = await client.get<OwnLayoutList>(
        '/account/layouts',
        createAuthorizedConfig(token),
      );
      return data.layouts;
    },
    async deleteAccount(token) {
      await client.delete('/account', createAuthorizedConfig(token));
    },
  };
}
