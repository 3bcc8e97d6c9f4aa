import {createCommunityApi} from '@/shared/api/createCommunityApi';
import {createCommunitySocket} from '@/shared/api/createCommunitySocket';
import type {AppendPhoto} from '@/shared/api/photosApi';
import type {CommunityServices} from '@/shared/services/CommunityServices';

import {createFakeTokenStorage} from '../fakes/createFakeTokenStorage';

const appendPhoto: AppendPhoto = async (form, fieldName, {uri, fileName}) =>
  form.append(fieldName, await (await fetch(uri)).blob(), fileName);

/** Talks to the server at `apiBaseUrl`. A sign-in lasts as long as the tab. */
export function createBrowserCommunityServices(
  apiBaseUrl: string,
): Partial<CommunityServices> {
  return {
    communityApi: createCommunityApi(apiBaseUrl, appendPhoto),
    communitySocket: createCommunitySocket(apiBaseUrl),
    tokenStorage: createFakeTokenStorage(sessionStorage),
  };
}
