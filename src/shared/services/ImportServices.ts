import type {PageFetcher} from './PageFetcher';
import type {PhotoPicker} from './PhotoPicker';
import type {RecipeSource} from './RecipeSource';
import type {TextRecognizer} from './TextRecognizer';

export interface ImportServices {
  photoPicker: PhotoPicker;
  textRecognizer: TextRecognizer;
  recipeSource: RecipeSource;
  pageFetcher: PageFetcher;
}
