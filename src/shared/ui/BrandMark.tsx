import type {ReactElement} from 'react';
import {SvgXml} from 'react-native-svg';

import {BRAND_MARK_SVG} from '@/shared/theme/brandArtwork';

export function BrandMark({size}: {size: number}): ReactElement {
  return <SvgXml xml={BRAND_MARK_SVG} width={size} height={size} />;
}
