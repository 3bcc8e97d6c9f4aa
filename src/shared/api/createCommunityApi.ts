import {createAccountApi, type AccountApi} from './accountApi';
import {createAuthApi, type AuthApi} from './authApi';
import {createHttpClient} from './createHttpClient';
import {createLayoutsApi, type LayoutsApi} from './layoutsApi';
import {createPhotosApi, type AppendPhoto, type PhotosApi} from './photosApi';

/** Every method rejects with an `ApiError`. */
export type CommunityApi = AuthApi & AccountApi & LayoutsApi & PhotosApi;

export function createCommunityApi(
  baseUrl: string,
  appendPhoto: AppendPhoto,
): CommunityApi {
  const client = createHttpClient(baseUrl);
  return {
    ...createAuthApi(client),
    ...createAccountApi(client),
    ...createLayoutsApi(client),
    ...createPhotosApi(client, appendPhoto),
  };
}
