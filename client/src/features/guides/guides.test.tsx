import { saveArticle, updateSpecies } from '@fishing-permits/domain/api/guides';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { fakeApi, goOffline, seedDevice } from '@test/device';
import { renderScreens } from '@test/render';
import {
  IDS,
  sampleArea,
  sampleArticle,
  sampleId,
  sampleProfile,
  sampleSpecies,
} from '@test/samples';
import { act, screen, userEvent } from '@testing-library/react-native';
import { setLanguage } from '@/i18n/language';
import { ArticleScreen } from './article-screen';
import { ArticleEditorScreen } from './editors/article-editor-screen';
import { SpeciesEditorScreen } from './editors/species-editor-screen';
import { findSpecies } from './find-guides';
import { GuidesScreen } from './guides-screen';
import { SpeciesScreen } from './species-screen';

const routes = {
  index: GuidesScreen,
  'species/[id]': SpeciesScreen,
  'articles/[id]': ArticleScreen,
  'operator/species/[id]': SpeciesEditorScreen,
  'operator/articles/[id]': ArticleEditorScreen,
};
const pike = sampleSpecies({ otherNames: ['pike'] });
const zander = sampleSpecies({
  id: sampleId(901),
  commonNameSv: 'Gös',
  commonNameEn: 'Zander',
  commonNameDe: 'Zander',
  latinName: 'Sander lucioperca',
  otherNames: ['pike-perch'],
});
const operator = sampleProfile({ isOperator: true });

test('an exact name comes before one that only holds the query', () => {
  const first = { ...zander, commonNameEn: 'A zander' };
  expect(findSpecies([first, pike], 'en', 'PIKE')).toEqual([pike, first]);
});

test('offline, a Swedish name typed plainly leads to the species and its areas', async () => {
  const area = sampleArea({ speciesIds: [pike.id] });
  await seedDevice({ species: [pike, zander], areas: [area] });
  await goOffline();
  await renderScreens(routes);
  await userEvent.paste(await screen.findByLabelText('Search species'), 'gadda');
  expect(screen.queryByText('Zander')).toBeNull();
  await userEvent.press(await screen.findByText('Northern pike'));

  expect(await screen.findByText('A predator.')).toBeVisible();
  expect(await screen.findByText(area.name)).toBeVisible();
  expect(screen.queryByText('Protection and rules')).toBeNull();
  await act(() => setLanguage('de'));
  expect(await screen.findByText('Merkmale')).toBeVisible();
  expect(screen.getByText('A predator.')).toBeVisible();
});

test('with nothing stored and no connection, the list offers a retry', async () => {
  await goOffline();
  await renderScreens(routes);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('Markdown runs no script, loads no picture and links only to the web', async () => {
  const body = [
    '<script>alert(1)</script>',
    '![A rig](https://example.com/pixel.png)',
    '[Script](javascript:alert(1)) [Call](tel:1) [Rules](https://example.com/rules)',
  ].join('\n\n');
  await seedDevice({ articles: [sampleArticle({ body, translations: {} })] });
  await renderScreens(routes, `/articles/${IDS.article}`);

  expect(await screen.findByText('<script>alert(1)</script>')).toBeVisible();
  expect(screen.getByText('A rig')).toBeVisible();
  expect(screen.container.queryAll(({ props }) => Boolean(props.source))).toEqual([]);
  expect(screen.getByRole('link')).toHaveTextContent('Rules');
});

test('the operator types other names with commas between them', async () => {
  const update = fakeApi.on(updateSpecies, () => pike);
  await seedDevice({ signedInAs: operator, species: [pike] });
  await renderScreens(routes, `/operator/species/${pike.id}`);
  await userEvent.paste(await screen.findByLabelText('Other names'), 'pike,  snipa, ');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Saved and published')).toBeVisible();
  expect(update.mock.calls[0]![0].body).toMatchObject({ otherNames: ['pike', 'snipa'] });
});

test('a failed save is shown, and keeps what was typed', async () => {
  fakeApi.on(saveArticle, () => Promise.reject(new Refusal('unavailable')));
  await seedDevice({ signedInAs: operator, articles: [sampleArticle()] });
  await renderScreens(routes, `/operator/articles/${IDS.article}`);
  await userEvent.paste(await screen.findByDisplayValue('Spinnfiske'), 'Kastfiske');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/try again/i)).toBeVisible();
  expect(screen.getByDisplayValue('Kastfiske')).toBeVisible();
});
