import {encodeLayoutJson} from '@/entities/community-layout/model/layoutJson';
import type {CommunityLayout} from '@/shared/api/types';

import {CORNER_FRESH} from './sampleStores';

export const SAMPLE_SESSION = {
  email: 'shopper@aisleway.example',
  authorId: 'sample-shopper',
  token: 'sample-token',
};

export const SAMPLE_POSITION = {lat: 51.5262, lon: -0.0951};

const STOREFRONT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 220 100">
<path fill="#B9785B" d="M0 0h220v100H0z"/><path fill="#1D4A38" d="M14 8h192v82H14z"/>
<text x="110" y="24" fill="#F7EBCB" font-family="serif" font-size="13" text-anchor="middle">GROCER</text>
<path fill="#CFE3E6" d="M22 40h66v38H22zM132 40h66v38h-66zM97 40h26v50H97z"/>
<path stroke="#FFF" stroke-width="14" d="M11 38h198"/>
<path stroke="#D9534F" stroke-width="14" stroke-dasharray="18" d="M11 38h198"/>
<path stroke="#F79A4D" stroke-width="8" stroke-linecap="round" stroke-dasharray="0 9" d="M29 73h56"/>
<path stroke="#A9D14B" stroke-width="8" stroke-linecap="round" stroke-dasharray="0 9" d="M139 73h56"/>
<path fill="#C9A26B" d="M22 75h66v15H22zM132 75h66v15h-66z"/><path fill="#A9ADB0" d="M0 90h220v10H0z"/></svg>`;

export const SAMPLE_PHOTO_URL = `data:image/svg+xml,${encodeURIComponent(STOREFRONT_SVG)}`;

type LayoutRow = [
  storeName: string,
  areaName: string,
  lat: number,
  lon: number,
];

const LAYOUT_ROWS: LayoutRow[] = [
  ['Green Basket', 'Old Street', 51.5241, -0.0795],
  ['Daily Pantry', 'Angel', 51.5355, -0.1085],
  ['Canal Larder', 'Haggerston', 51.5392, -0.0772],
  ['Market Hall', 'Smithfield', 51.5152, -0.1088],
  ['Market Hall Express', 'Smithfield', 51.5152, -0.1088],
  ['Hill Grocer', 'Brixton', 51.4613, -0.1156],
  ['Northern Larder', 'Ancoats, Manchester', 53.4845, -2.2275],
  ['Le Petit Marché', 'Le Marais, Paris', 48.859, 2.362],
  ['Harvest Foods', 'Park Slope', 40.672, -73.977],
  ['Union Produce', 'Union Square', 40.7359, -73.9951],
  ['Orchard Deli', 'Lower East Side', 40.7165, -73.987],
  ['Bay Grocer', 'Mission, San Francisco', 37.76, -122.419],
  ['Harbour Fresh', 'Malate, Manila', 14.5665, 120.9955],
  ['Palm Provisions', 'Sampaloc, Manila', 14.6105, 121.0025],
  ['Sakura Mart', 'Nakano, Tokyo', 35.7074, 139.6638],
  ['Island Market', 'Taveuni, Fiji', -16.79, -179.98],
];

export function createSampleLayout(
  [storeName, areaName, lat, lon]: LayoutRow,
  overrides: Partial<CommunityLayout> = {},
): CommunityLayout {
  const recordId = storeName.toLowerCase().replaceAll(' ', '-');
  return {
    recordId,
    authorId: `author-of-${recordId}`,
    storeName,
    areaName,
    lat,
    lon,
    layoutJson: encodeLayoutJson(CORNER_FRESH),
    publishedAt: '2026-12-14T10:00:00Z',
    ...overrides,
  };
}

/** Invented stores. The sample session's author has published Corner Fresh. */
export function createSampleLayouts(): CommunityLayout[] {
  return [
    ...LAYOUT_ROWS.map((row, index) =>
      createSampleLayout(row, index === 0 ? {photoUrl: SAMPLE_PHOTO_URL} : {}),
    ),
    createSampleLayout(['Corner Fresh', 'Camden Town', 51.539, -0.1466], {
      authorId: SAMPLE_SESSION.authorId,
      photoUrl: SAMPLE_PHOTO_URL,
    }),
    createSampleLayout(['Newer Format', 'Newtown, Sydney', -33.897, 151.179], {
      layoutJson: '{"version":2}',
    }),
    createSampleLayout(
      ['Damaged Layout', 'Pinheiros, São Paulo', -23.567, -46.692],
      {
        layoutJson: '{"version":1}',
      },
    ),
  ];
}
