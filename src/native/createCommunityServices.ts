import {createCommunityApi} from '@/shared/api/createCommunityApi';
import {createCommunitySocket} from '@/shared/api/createCommunitySocket';
import type {AppendPhoto} from '@/shared/api/photosApi';
import type {CommunityServices} from '@/shared/services/CommunityServices';

import {locationProvider} from './locationProvider';
import {tokenStorage} from './tokenStorage';

/** React Native streams a form part that has a `uri` from that file. */
const appendPhoto: AppendPhoto = (form, fieldName, {uri, fileName, mimeType}) =>
  form.append(fieldName, {uri, name: fileName, type: mimeType});

export function createCommunityServices(apiBaseUrl: string): CommunityServices {
  return {
    communityApi: createCommunityApi(apiBaseUrl, appendPhoto),
    communitySocket: createCommunitySocket(apiBaseUrl),
    tokenStorage,
    location: locationProvider,
  };
}
