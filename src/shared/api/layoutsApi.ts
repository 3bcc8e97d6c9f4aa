import type {AxiosInstance} from 'axios';

import {createAuthorizedConfig} from './createHttpClient';
import type {
  CommunityLayout,
  LayoutInput,
  PinSearchResult,
  ReportInput,
  SearchBounds,
} from './types';

export interface LayoutsApi {
  searchPins(bounds: SearchBounds): Promise<PinSearchResult>;
  getLayout(recordId: string): Promise<CommunityLayout>;
  /** Repeating an `idempotencyKey` updates the record that it created. */
  publishLayout(
    token: string,
    input: LayoutInput,
    idempotencyKey: string,
  ): Promise<CommunityLayout>;
  updateLayout(
    token: string,
    recordId: string,
    input: LayoutInput,
  ): Promise<CommunityLayout>;
  unpublishLayout(token: string, recordId: string): Promise<void>;
  reportLayout(
    token: string,
    recordId: string,
    report: ReportInput,
  ): Promise<void>;
}

export function getLayoutPath(recordId: string): string {
  return `/layouts/${encodeURIComponent(recordId)}`;
}

export function createLayoutsApi(client: AxiosInstance): LayoutsApi {
  return {
    async searchPins(bounds) {
      const params = {...bounds, fields: 'pin'};
      return (await client.get<PinSearchResult>('/layouts', {params})).data;
    },
    async getLayout(recordId) {
      return (await client.get<CommunityLayout>(getLayoutPath(recordId))).data;
    },
    async publishLayout(token, input, idempotencyKey) {
      const {data} = await client.post<CommunityLayout>(
        '/layouts',
        input,
        createAuthorizedConfig(token, {'Idempotency-Key': idempotencyKey}),
      );
      return data;
    },
    async updateLayout(token, recordId, input) {
      const {data} = await client.put<CommunityLayout>(
        getLayoutPath(recordId),
        input,
        createAuthorizedConfig(token),
      );
      return data;
    },
    async unpublishLayout(token, recordId) {
      await client.delete(
        getLayoutPath(recordId),
        createAuthorizedConfig(token),
      );
    },
    async reportLayout(token, recordId, report) {
      await client.post(
        `${getLayoutPath(recordId)}/reports`,
        report,
        createAuthorizedConfig(token),
      );
    },
  };
}
