import type {components} from './schema.generated';

type Schemas = components['schemas'];

export type CommunityLayout = Schemas['CommunityLayout'];
export type ErrorBody = Schemas['Error'];
export type IssuedToken = Schemas['IssuedToken'];
export type CodeRequest = Schemas['CodeRequest'];
export type TokenRequest = Schemas['TokenRequest'];
export type SearchBounds = Schemas['Bounds'];
export type LayoutDocument = Schemas['LayoutDocument'];
export type LayoutEvent = Schemas['LayoutEvent'];
export type LayoutInput = Schemas['LayoutInput'];
export type LayoutPin = Schemas['LayoutPin'];
export type OwnLayout = Schemas['OwnLayout'];
export type OwnLayoutList = Schemas['OwnLayoutList'];
export type PinSearchResult = Schemas['PinSearchResult'];
export type ReportInput = Schemas['ReportInput'];
