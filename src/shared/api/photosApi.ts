import type {AxiosInstance} from 'axios';

import type {Photo} from '@/shared/services/PhotoPicker';

import {createAuthorizedConfig} from './createHttpClient';
import {getLayoutPath} from './layoutsApi';
import type {CommunityLayout} from './types';

export interface PhotosApi {
  uploadPhoto(
    token: string,
    recordId: string,
    photo: Photo,
  ): Promise<CommunityLayout>;
  deletePhoto(token: string, recordId: string): Promise<void>;
}

/** Adds the file at `photo.uri` to `form`, in the way that the platform reads files. */
export type AppendPhoto = (
  form: FormData,
  fieldName: string,
  photo: Photo,
) => Promise<void> | void;

export function createPhotosApi(
  client: AxiosInstance,
  appendPhoto: AppendPhoto,
): PhotosApi {
  return {
    async uploadPhoto(token, recordId, photo) {
      const form = new FormData();
      await appendPhoto(form, 'photo', photo);
      const {data} = await client.put<CommunityLayout>(
        `${getLayoutPath(recordId)}/photo`,
        form,
        createAuthorizedConfig(token),
      );
      return data;
    },
    async deletePhoto(token, recordId) {
      await client.delete(
        `${getLayoutPath(recordId)}/photo`,
        createAuthorizedConfig(token),
      );
    },
  };
}
