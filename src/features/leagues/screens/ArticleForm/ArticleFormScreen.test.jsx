import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { leagueKeys } from '../../services/leagueKeys.js';
import { EditArticleScreen } from './ArticleFormScreen.jsx';

jest.mock('@shared/libs/pickMedia.js', () => ({ pickImage: async () => ({ uri: 'file:///cup.jpg' }) }));
jest.mock('@shared/hooks/useGoBack.js', () => ({ useGoBack: () => () => {} }));

const article = {
  id: 'cup',
  leagueId: 'night',
  title: 'Cup',
  body: 'Won',
  imageKey: 'saved',
  published: true,
};
const press = async (name) => userEvent.press(await screen.findByRole('button', { name, busy: false }));

test.each([
  ['saved', ['Publish'], ['first']],
  ['left unsaved', [], ['first', 'second']],
])(
  'of two images chosen for an article that is %s, none stays without a use',
  async (_title, taps, removed) => {
    const media = {
      upload: jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second'),
      urlFor: async () => null,
      remove: jest.fn(async () => {}),
    };
    await renderScreen(EditArticleScreen, {
      params: { articleId: 'cup' },
      data: [
        [leagueKeys.document('articles', 'cup'), article],
        [leagueKeys.document('leagues', 'night'), { id: 'night' }],
      ],
      access: { organizerOf: ['night'] },
      services: { media },
    });
    for (const name of ['Change image', 'Change image', ...taps]) await press(name);
    await screen.unmountAsync();
    expect(media.remove.mock.calls.flat()).toEqual(removed);
  },
);
