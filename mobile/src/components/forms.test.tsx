import { productInput, Refusal } from '@microdrama/contract';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { RequestFailure } from '@/api/failure';

import { button, pass, press, type } from '../../testing/app';
import { AppText } from './app-text';
import { Button } from './button';
import { ConfirmHost } from './confirm';
import { ErrorText } from './error-text';
import { FormField } from './form-field';
import { PageFrame } from './page-frame';
import { useCheckedForm } from './use-checked-form';
import { useLeaveGuard } from './use-leave-guard';

const save = jest.fn();

function Editor() {
  const form = useCheckedForm({
    schema: productInput.pick(['title', 'linkUrl']),
    initial: { title: '', linkUrl: '' },
    async onSubmit(input) {
      await save(input);
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  return (
    <PageFrame
      layout="form"
      footer={<Button label="Save" busy={form.submitting} onPress={form.submit} />}
    >
      <FormField control={form.control} name="title" label="Title" />
      <FormField control={form.control} name="linkUrl" label="Link" />
      <ErrorText message={form.formError} />
    </PageFrame>
  );
}

async function openEditor({ filled = true } = {}) {
  const app = renderRouter({
    _layout: () => (
      <>
        <Stack />
        <ConfirmHost />
      </>
    ),
    index: () => <AppText>List</AppText>,
    editor: Editor,
  });
  act(() => router.push('/editor'));
  if (filled) {
    await type('Title', '  Silk   scarf ');
    await type('Link', 'HTTPS://shop.example.com/');
  }
  return app;
}

const problems = () => screen.queryAllByRole('alert').map(({ props }) => props.children);

test('every bad field shows its problem, which clears as it is mended', async () => {
  await openEditor({ filled: false });
  await type('Link', 'http://shop.example.com');
  await press('Save');
  expect(problems()).toEqual(['Use 1 to 60 characters', 'The link must start with https://']);
  expect(save).not.toHaveBeenCalled();

  await type('Title', 'Scarf');
  expect(problems()).toEqual(['The link must start with https://']);
});

test('a save gets tidied input, cannot be sent twice, and leaves without a question', async () => {
  let finish;
  save.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const app = await openEditor();
  await press('Save');
  await press('Save');
  expect(button('Save')).toBeBusy();

  finish();
  await pass();
  expect(save.mock.calls).toEqual([
    [{ title: 'Silk scarf', linkUrl: 'https://shop.example.com/' }],
  ]);
  expect(app.getPathname()).toBe('/');
});

test.each([
  [new Refusal('too_long', { field: 'title' }), 'This is too long'],
  [new Refusal('foreign_image', { field: 'notInTheForm' }), 'Use an image that you uploaded'],
  [new RequestFailure('offline'), "You're offline"],
  [
    new Refusal('needs_episode', { reasons: ['needs_episode', 'needs_genre'] }),
    'Add at least one ready episode\nChoose a genre',
  ],
  [new TypeError('A fault of ours'), 'Something went wrong. Try again'],
])('a failed save is shown, keeps what was typed, and can be repeated: %s', async (error, text) => {
  save.mockRejectedValueOnce(error);
  const app = await openEditor();
  await press('Save');
  expect(problems()).toEqual([text]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(/Silk/);

  await press('Save');
  expect(app.getPathname()).toBe('/');
});

test('leaving with changes asks first', async () => {
  const app = await openEditor();
  await press('Back');
  await press('Keep editing');
  expect(app.getPathname()).toBe('/editor');

  await press('Back');
  await press('Discard');
  expect(app.getPathname()).toBe('/');
});

test('leaving without changes asks nothing', async () => {
  const app = await openEditor({ filled: false });
  await press('Back');
  expect(app.getPathname()).toBe('/');
});
