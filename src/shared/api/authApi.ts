import type {AxiosInstance} from 'axios';

import {createAuthorizedConfig} from './createHttpClient';
import type {CodeRequest, IssuedToken, TokenRequest} from './types';

export interface AuthApi {
  requestCode(request: CodeRequest): Promise<void>;
  createToken(request: TokenRequest): Promise<IssuedToken>;
  revokeToken(token: string): Promise<void>;
}

export function createAuthApi(client: AxiosInstance): AuthApi {
  return {
    async requestCode(request) {
      await client.post('/auth/codes', request);
    },
    async createToken(request) {
      return (await client.post<IssuedToken>('/auth/tokens', request)).data;
    },
    async revokeToken(token) {
      await client.delete(
        '/auth/tokens/current',
        createAuthorizedConfig(token),
      );
    },
  };
}
