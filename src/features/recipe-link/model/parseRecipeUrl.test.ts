import {parseRecipeUrl} from './parseRecipeUrl';

it.each([
  'https://recipes.example/soup?serves=4',
  'http://recipes.example/soup?serves=4',
  'Https://recipes.example/soup?serves=4',
  'recipes.example/soup?serves=4',
  '\ufeff https://recipes.example/soup?serves=4\n',
  'Try this soup https://recipes.example/soup?serves=4 tonight',
])('finds the HTTPS URL in %j', text => {
  expect(parseRecipeUrl(text)).toBe('https://recipes.example/soup?serves=4');
});

it.each([
  '',
  'lentil soup',
  'https://',
  'file:///soup.html',
  'ftp://recipes.example/soup',
  'https://user:secret@recipes.example/soup',
])('finds no URL in %j', text => {
  expect(parseRecipeUrl(text)).toBeUndefined();
});
